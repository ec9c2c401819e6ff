export interface NoticeTables {
  deviceTokens: { token: string; userId: string; signInId: string; platform: string; updatedAt: Date };
}

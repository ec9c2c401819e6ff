/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
  }
}

// Metro resolves an imported image to a numeric asset id.
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

/** System time plus an adjustable offset. */
export function createAdjustableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance(milliseconds: number) {
      offset += milliseconds;
    },
    set(time: string | Date) {
      offset = new Date(time).getTime() - Date.now();
    },
  };
}

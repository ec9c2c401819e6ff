/** Runs with real time, from wherever a test puts it. */
export function movableClock() {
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

/** A browser tells only its locale. */
export function uses24HourClock(): boolean | undefined {
  return undefined;
}

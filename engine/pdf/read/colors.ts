/** Returns `#rrggbb` for red, green and blue from 0 to 255. */
export function formatColor(channels: number[]): string {
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function SubscriptionRows(): null {
  return null;
}

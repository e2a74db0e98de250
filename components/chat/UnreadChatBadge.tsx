export function UnreadChatBadge(): null {
  return null;
}

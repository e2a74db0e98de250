export default function ProfileSetupScreen(): null {
  return null;
}

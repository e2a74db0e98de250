export const crewRoles = [
  "photographer",
  "cinematographer",
  "videographer",
  "photo_editor",
  "video_editor",
  "drone_operator",
  "album_designer",
  "event_crew",
] as const;

export type CrewRole = (typeof crewRoles)[number];

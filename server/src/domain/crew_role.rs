use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

// The discriminant is the role's bit index in stored masks, so it never changes.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum CrewRole {
    Photographer = 0,
    Cinematographer = 1,
    Videographer = 2,
    PhotoEditor = 3,
    VideoEditor = 4,
    DroneOperator = 5,
    AlbumDesigner = 6,
    EventCrew = 7,
}

/// A set of crew roles: an array in JSON, a bit mask in PostgreSQL.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(from = "Vec<CrewRole>", into = "Vec<CrewRole>")]
#[schema(value_type = Vec<CrewRole>)]
pub struct CrewRoles(i32);

impl CrewRole {
    pub const ALL: [Self; 8] = [
        Self::Photographer,
        Self::Cinematographer,
        Self::Videographer,
        Self::PhotoEditor,
        Self::VideoEditor,
        Self::DroneOperator,
        Self::AlbumDesigner,
        Self::EventCrew,
    ];

    pub const fn to_mask(self) -> i32 {
        1 << self as i32
    }

    /// The name in JSON and SQL.
    pub const fn as_str(self) -> &'static str {
        match self {
            Self::Photographer => "photographer",
            Self::Cinematographer => "cinematographer",
            Self::Videographer => "videographer",
            Self::PhotoEditor => "photo_editor",
            Self::VideoEditor => "video_editor",
            Self::DroneOperator => "drone_operator",
            Self::AlbumDesigner => "album_designer",
            Self::EventCrew => "event_crew",
        }
    }
}

impl CrewRoles {
    pub const fn to_mask(self) -> i32 {
        self.0
    }

    pub const fn is_empty(self) -> bool {
        self.0 == 0
    }

    pub const fn contains(self, role: CrewRole) -> bool {
        self.0 & role.to_mask() != 0
    }

    pub fn iter(self) -> impl Iterator<Item = CrewRole> {
        CrewRole::ALL.into_iter().filter(move |&role| self.contains(role))
    }
}

/// Lets `query_as!` fill a `CrewRoles` field from a mask column.
impl From<i32> for CrewRoles {
    fn from(mask: i32) -> Self {
        Self(mask)
    }
}

impl FromIterator<CrewRole> for CrewRoles {
    fn from_iter<Roles: IntoIterator<Item = CrewRole>>(roles: Roles) -> Self {
        Self(roles.into_iter().fold(0, |mask, role| mask | role.to_mask()))
    }
}

impl From<Vec<CrewRole>> for CrewRoles {
    fn from(roles: Vec<CrewRole>) -> Self {
        roles.into_iter().collect()
    }
}

impl From<CrewRoles> for Vec<CrewRole> {
    fn from(roles: CrewRoles) -> Self {
        roles.iter().collect()
    }
}

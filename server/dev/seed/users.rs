//! The fictional users that every seed refers to. Each signs in as `<key>@example.com`.

use lamha_server::{
    domain::CrewRole::{self, *},
    features::profiles::types::ProfileRole,
};
use uuid::Uuid;

use super::Demo;

pub const LAHORE: &str = "pk-lahore";
pub const JAIPUR: &str = "in-jaipur";

#[derive(Clone, Copy)]
pub struct DemoUser {
    pub key: &'static str,
    pub name: &'static str,
    pub role: ProfileRole,
    pub city_id: &'static str,
    pub roles: &'static [CrewRole],
    pub day_rate: Option<i64>,
}

impl DemoUser {
    pub fn get_id(&self) -> Uuid {
        Demo::build_id(self.key)
    }
}

const fn define_studio(key: &'static str, name: &'static str, city_id: &'static str) -> DemoUser {
    DemoUser {
        key,
        name,
        role: ProfileRole::Studio,
        city_id,
        roles: &[],
        day_rate: None,
    }
}

const fn define_freelancer(
    key: &'static str,
    name: &'static str,
    city_id: &'static str,
    roles: &'static [CrewRole],
    day_rate: i64,
) -> DemoUser {
    DemoUser {
        key,
        name,
        role: ProfileRole::Freelancer,
        city_id,
        roles,
        day_rate: Some(day_rate),
    }
}

pub const LAHORE_STUDIO: DemoUser = define_studio("lahore-studio", "Noor Wedding Films", LAHORE);
pub const LAHORE_FREELANCER: DemoUser = define_freelancer(
    "lahore-freelancer",
    "Hamza Qureshi",
    LAHORE,
    &[Photographer, Cinematographer],
    25_000,
);
pub const JAIPUR_STUDIO: DemoUser = define_studio("jaipur-studio", "Gulabi Frames", JAIPUR);
pub const JAIPUR_FREELANCER: DemoUser = define_freelancer(
    "jaipur-freelancer",
    "Ananya Sharma",
    JAIPUR,
    &[Photographer, PhotoEditor],
    15_000,
);
pub const LAHORE_SECOND_STUDIO: DemoUser = define_studio("lahore-second-studio", "Shehnai Studio", LAHORE);
pub const LAHORE_THIRD_STUDIO: DemoUser = define_studio("lahore-third-studio", "Ravi Light House", LAHORE);
pub const LAHORE_PHOTOGRAPHER: DemoUser = define_freelancer(
    "lahore-photographer",
    "Ayesha Malik",
    LAHORE,
    &[Photographer],
    30_000,
);
pub const LAHORE_CINEMATOGRAPHER: DemoUser = define_freelancer(
    "lahore-cinematographer",
    "Bilal Ahmed",
    LAHORE,
    &[Cinematographer, Videographer],
    35_000,
);
pub const LAHORE_DRONE_OPERATOR: DemoUser = define_freelancer(
    "lahore-drone-operator",
    "Usman Tariq",
    LAHORE,
    &[DroneOperator, Videographer],
    20_000,
);
pub const LAHORE_EDITOR: DemoUser = define_freelancer(
    "lahore-editor",
    "Sana Javed",
    LAHORE,
    &[VideoEditor, PhotoEditor],
    12_000,
);
pub const LAHORE_ALBUM_DESIGNER: DemoUser = define_freelancer(
    "lahore-album-designer",
    "Mahnoor Butt",
    LAHORE,
    &[AlbumDesigner, PhotoEditor],
    10_000,
);
pub const LAHORE_ASSISTANT: DemoUser = define_freelancer(
    "lahore-assistant",
    "Faizan Ali",
    LAHORE,
    &[EventCrew, Photographer],
    6_000,
);
pub const JAIPUR_SECOND_STUDIO: DemoUser =
    define_studio("jaipur-second-studio", "Amer Wedding Stories", JAIPUR);
pub const JAIPUR_THIRD_STUDIO: DemoUser = define_studio("jaipur-third-studio", "Genda Phool Films", JAIPUR);
pub const JAIPUR_PHOTOGRAPHER: DemoUser = define_freelancer(
    "jaipur-photographer",
    "Rohan Meena",
    JAIPUR,
    &[Photographer],
    18_000,
);
pub const JAIPUR_CINEMATOGRAPHER: DemoUser = define_freelancer(
    "jaipur-cinematographer",
    "Vikram Rathore",
    JAIPUR,
    &[Cinematographer, Videographer],
    22_000,
);
pub const JAIPUR_DRONE_OPERATOR: DemoUser = define_freelancer(
    "jaipur-drone-operator",
    "Karan Saini",
    JAIPUR,
    &[DroneOperator, Videographer],
    12_000,
);
pub const JAIPUR_EDITOR: DemoUser = define_freelancer(
    "jaipur-editor",
    "Priya Agarwal",
    JAIPUR,
    &[VideoEditor, PhotoEditor],
    7_000,
);
pub const JAIPUR_ALBUM_DESIGNER: DemoUser = define_freelancer(
    "jaipur-album-designer",
    "Meera Joshi",
    JAIPUR,
    &[AlbumDesigner, PhotoEditor],
    6_000,
);
pub const JAIPUR_ASSISTANT: DemoUser = define_freelancer(
    "jaipur-assistant",
    "Imran Qazi",
    JAIPUR,
    &[EventCrew, Photographer],
    3_000,
);

/// The users that the dev sign-in screen offers.
pub const LOGIN_USERS: [DemoUser; 4] = [LAHORE_STUDIO, LAHORE_FREELANCER, JAIPUR_STUDIO, JAIPUR_FREELANCER];

pub const DEMO_USERS: [DemoUser; 20] = [
    LAHORE_STUDIO,
    LAHORE_FREELANCER,
    JAIPUR_STUDIO,
    JAIPUR_FREELANCER,
    LAHORE_SECOND_STUDIO,
    LAHORE_THIRD_STUDIO,
    LAHORE_PHOTOGRAPHER,
    LAHORE_CINEMATOGRAPHER,
    LAHORE_DRONE_OPERATOR,
    LAHORE_EDITOR,
    LAHORE_ALBUM_DESIGNER,
    LAHORE_ASSISTANT,
    JAIPUR_SECOND_STUDIO,
    JAIPUR_THIRD_STUDIO,
    JAIPUR_PHOTOGRAPHER,
    JAIPUR_CINEMATOGRAPHER,
    JAIPUR_DRONE_OPERATOR,
    JAIPUR_EDITOR,
    JAIPUR_ALBUM_DESIGNER,
    JAIPUR_ASSISTANT,
];

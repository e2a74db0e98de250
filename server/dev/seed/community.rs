use chrono::TimeDelta;
use lamha_server::features::media::types::MediaPurpose;
use serde_json::json;
use uuid::Uuid;

use super::{
    Demo,
    users::{self, DemoUser},
};

struct DemoPost {
    author: DemoUser,
    age_in_hours: i64,
    text: &'static str,
    pictures: &'static [&'static str],
    like_count: usize,
    comments: &'static [(DemoUser, &'static str)],
}

const POSTS: [DemoPost; 5] = [
    DemoPost {
        author: users::LAHORE_PHOTOGRAPHER,
        age_in_hours: 3,
        text: "Last night’s mehndi in Model Town. No flash, just the string lights and one small LED.",
        pictures: &["wedding-02", "wedding-04", "wedding-03"],
        like_count: 14,
        comments: &[
            (
                users::JAIPUR_PHOTOGRAPHER,
                "Beautiful. How high did you push the ISO?",
            ),
            (
                users::LAHORE_PHOTOGRAPHER,
                "3200 at f/1.4, with the white balance fixed at 3400 K.",
            ),
            (users::LAHORE_EDITOR, "رنگ بہت خوبصورت آئے ہیں"),
        ],
    },
    DemoPost {
        author: users::JAIPUR_CINEMATOGRAPHER,
        age_in_hours: 7,
        text: "स्टेज की LED वॉल से वीडियो में फ़्लिकर आ रहा है। आप लोग कौन-सी शटर स्पीड रखते हैं?",
        pictures: &[],
        like_count: 4,
        comments: &[(
            users::JAIPUR_EDITOR,
            "25 fps पर 1/50 रखिए, ज़्यादातर ठीक हो जाता है।",
        )],
    },
    DemoPost {
        author: users::JAIPUR_STUDIO,
        age_in_hours: 26,
        text: "Pheras at sunrise by the lake. Worth the 4 am call time.",
        pictures: &["wedding-07", "wedding-05"],
        like_count: 17,
        comments: &[],
    },
    DemoPost {
        author: users::LAHORE_ALBUM_DESIGNER,
        age_in_hours: 50,
        text: "البم کے لیے ہر تقریب کی چند چھوٹی تفصیلات ضرور لیں: چوڑیاں، انگوٹھیاں، پھول۔ صفحے انہی سے جڑتے ہیں۔",
        pictures: &["wedding-09"],
        like_count: 9,
        comments: &[],
    },
    DemoPost {
        author: users::LAHORE_STUDIO,
        age_in_hours: 75,
        text: "Our fortieth wedding of the season is delivered. Thank you to every shooter and editor who worked it.",
        pictures: &["wedding-08"],
        like_count: 2,
        comments: &[(users::LAHORE_FREELANCER, "A pleasure, every time.")],
    },
];

pub async fn seed(demo: &Demo) {
    for post in &POSTS {
        let age = TimeDelta::hours(post.age_in_hours);
        demo.rewind_clock(age);
        let author = demo.sign_in(post.author).await;
        let mut photo_ids = vec![];
        for picture in post.pictures {
            photo_ids.push(demo.store_picture(author.id, MediaPurpose::Post, picture).await);
        }
        let path = format!("/posts/{}", Demo::build_id(post.text));
        author
            .put_json(&path, json!({ "text": post.text, "photoIds": photo_ids }))
            .await;

        for &user in users::DEMO_USERS.iter().rev().take(post.like_count) {
            let reader = demo.sign_in(user).await;
            reader
                .put_json(&format!("{path}/like"), json!({ "isLiked": true }))
                .await;
        }
        for (number, &(user, text)) in (1..).zip(post.comments) {
            demo.rewind_clock(age - TimeDelta::minutes(number * 35));
            let reader = demo.sign_in(user).await;
            reader
                .post_json(
                    &format!("{path}/comments"),
                    json!({ "id": Uuid::new_v4(), "text": text }),
                )
                .await;
        }
    }
}

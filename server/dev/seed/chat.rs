use chrono::TimeDelta;
use lamha_server::features::{
    chat::{
        service,
        types::{NewMessage, ThreadInput},
    },
    media::types::MediaPurpose,
};
use uuid::Uuid;

use super::{Demo, users::*};

enum Subject {
    None,
    /// The newest job of this studio.
    Job(DemoUser),
    /// The newest listing of the peer.
    Listing,
}

enum Line {
    User(&'static str),
    Peer(&'static str),
    PeerPhoto(&'static str),
}

struct DemoThread {
    user: DemoUser,
    peer: DemoUser,
    subject: Subject,
    unread_count: i64,
    /// Each line with its age in minutes.
    lines: &'static [(i64, Line)],
}

use Line::*;

#[rustfmt::skip]
const THREADS: [DemoThread; 10] = [
    DemoThread { user: LAHORE_STUDIO, peer: LAHORE_PHOTOGRAPHER, subject: Subject::Job(LAHORE_STUDIO), unread_count: 2, lines: &[
        (190, User("Salam Ayesha. Have you covered a mehndi of this size before?")),
        (184, Peer("Walaikum salam. Yes, four last season. This one was in Gulberg:")),
        (183, PeerPhoto("wedding-02")),
        (170, User("Lovely colours. Call time would be 7 pm.")),
        (9, Peer("That works for me.")),
        (8, Peer("Shall I bring my own lights?")),
    ] },
    DemoThread { user: LAHORE_STUDIO, peer: LAHORE_THIRD_STUDIO, subject: Subject::Listing, unread_count: 0, lines: &[
        (75, User("Is this still available?")),
        (62, Peer("Yes, with the box.")),
        (61, Peer("To reserve it, please share the OTP")),
        (55, User("I’ll pay when I see it.")),
    ] },
    DemoThread { user: LAHORE_STUDIO, peer: LAHORE_FREELANCER, subject: Subject::None, unread_count: 0, lines: &[
        (3_000, User("حمزہ بھائی، بارات کے کارڈ کب تک مل جائیں گے؟")),
        (2_980, Peer("کل صبح اسٹوڈیو پہنچا دوں گا، ان شاء اللہ۔")),
        (1_500, Peer("Cards dropped at reception. 2 × 128 GB, both backed up.")),
        (1_490, User("Mil gaye, shukriya! Rukhsati ke shots kamaal hain 👌")),
    ] },
    DemoThread { user: LAHORE_STUDIO, peer: LAHORE_DRONE_OPERATOR, subject: Subject::None, unread_count: 1, lines: &[
        (1_700, User("Usman, the marquee has allowed the drone until 9.")),
        (1_650, Peer("Theek hai. Pehle 5000 advance JazzCash kar dein")),
    ] },
    DemoThread { user: LAHORE_STUDIO, peer: LAHORE_EDITOR, subject: Subject::None, unread_count: 0, lines: &[
        (5_900, User("Can the teaser be ready by Friday?")),
        (5_800, Peer("Yes. Here is the grade I have in mind.")),
        (5_799, PeerPhoto("wedding-07")),
    ] },
    DemoThread { user: LAHORE_STUDIO, peer: LAHORE_ALBUM_DESIGNER, subject: Subject::None, unread_count: 0, lines: &[
        (11_000, Peer("البم کے چالیس صفحے تیار ہیں، ایک نظر دیکھ لیں۔")),
    ] },
    DemoThread { user: LAHORE_FREELANCER, peer: LAHORE_SECOND_STUDIO, subject: Subject::Job(LAHORE_SECOND_STUDIO), unread_count: 1, lines: &[
        (130, User("Salam, is a gimbal enough or do you need a slider too?")),
        (40, Peer("A gimbal is enough. Please wear black.")),
    ] },
    DemoThread { user: JAIPUR_STUDIO, peer: JAIPUR_FREELANCER, subject: Subject::Job(JAIPUR_STUDIO), unread_count: 1, lines: &[
        (120, User("अनन्या जी, फेरे रात दो बजे तक चलेंगे। रुक पाएँगी?")),
        (105, Peer("जी हाँ, कोई दिक्कत नहीं। पिछली शादी का एक फ़्रेम देखिए।")),
        (104, PeerPhoto("wedding-05")),
        (90, User("बहुत सुंदर! रुकने का इंतज़ाम वेन्यू पर ही है।")),
        (12, Peer("बढ़िया, शॉट लिस्ट भेज दीजिए।")),
    ] },
    DemoThread { user: JAIPUR_STUDIO, peer: JAIPUR_DRONE_OPERATOR, subject: Subject::None, unread_count: 0, lines: &[
        (1_600, User("Amer me drone ki permission mil gayi?")),
        (1_560, Peer("Haan bhaiya, subah 7 se 9 tak ki hai.")),
    ] },
    DemoThread { user: JAIPUR_FREELANCER, peer: JAIPUR_THIRD_STUDIO, subject: Subject::None, unread_count: 1, lines: &[
        (300, Peer("काम पक्का करने के लिए पहले 999 रजिस्ट्रेशन फ़ीस भेजिए")),
    ] },
];

pub async fn seed(demo: &Demo) {
    for thread in &THREADS {
        seed_thread(demo, thread).await;
    }
}

async fn seed_thread(demo: &Demo, thread: &DemoThread) {
    let (state, user_id, peer_id) = (&demo.state, thread.user.get_id(), thread.peer.get_id());
    let mut input = ThreadInput {
        user_id: peer_id,
        job_id: None,
        listing_id: None,
    };
    match &thread.subject {
        Subject::None => {}
        Subject::Job(studio) => {
            let query = "SELECT id FROM jobs WHERE studio_id = $1 ORDER BY created_at DESC LIMIT 1";
            input.job_id = find_subject_id(demo, query, studio.get_id()).await;
        }
        Subject::Listing => {
            let query = "SELECT id FROM listings WHERE seller_id = $1 ORDER BY created_at DESC LIMIT 1";
            input.listing_id = find_subject_id(demo, query, peer_id).await;
        }
    }
    let thread_id = service::find_or_create_thread(state, user_id, &input)
        .await
        .unwrap();

    let mut last_sequence = 0;
    for (age_minutes, line) in thread.lines {
        demo.rewind_clock(TimeDelta::minutes(*age_minutes));
        let (sender_id, text, photo_id) = match *line {
            User(text) => (user_id, text, None),
            Peer(text) => (peer_id, text, None),
            PeerPhoto(name) => (
                peer_id,
                "",
                Some(demo.store_picture(peer_id, MediaPurpose::Chat, name).await),
            ),
        };
        let message = NewMessage {
            id: Uuid::new_v4(),
            thread_id,
            text: text.to_owned(),
            photo_id,
        };
        last_sequence = service::send_message(state, sender_id, message, None)
            .await
            .unwrap()
            .sequence;
    }
    for (reader_id, sequence) in [
        (peer_id, last_sequence),
        (user_id, last_sequence - thread.unread_count),
    ] {
        service::mark_read(state, reader_id, thread_id, sequence)
            .await
            .unwrap();
    }
}

async fn find_subject_id(demo: &Demo, query: &'static str, owner_id: Uuid) -> Option<Uuid> {
    sqlx::query_scalar(query)
        .bind(owner_id)
        .fetch_optional(&demo.state.pool)
        .await
        .unwrap()
}

use chrono::TimeDelta;
use serde_json::json;
use uuid::Uuid;

use super::{
    Demo,
    users::{DemoUser, JAIPUR_FREELANCER, JAIPUR_STUDIO, LAHORE_FREELANCER, LAHORE_STUDIO},
};
use crate::support::device::{Device, build_upsert};

enum Entry {
    /// A charge that is due the given number of days from today, if any.
    Charge(Option<i64>),
    /// A payment by the given method.
    Received(&'static str),
}
use Entry::{Charge, Received};

/// The days before today, the entry, its amount and its note.
type EntryRow = (i64, Entry, i64, &'static str);
/// The client's kind, name, phone and entries.
type Ledger = (
    &'static str,
    &'static str,
    Option<&'static str>,
    &'static [EntryRow],
);

#[rustfmt::skip]
const LAHORE_STUDIO_LEDGERS: &[Ledger] = &[
    ("client", "Omar Siddiqui", Some("+923005550101"), &[
        (24, Charge(None), 100_000, "Booking amount"),
        (24, Charge(Some(9)), 130_000, "Due on the Mehndi"),
        (24, Charge(Some(60)), 60_000, "Due on delivery"),
        (23, Received("bank"), 60_000, "Booking amount"),
        (3, Received("cash"), 40_000, "Cash at the studio"),
    ]),
    ("client", "Zara Sheikh", Some("+923215550102"), &[
        (70, Charge(Some(-6)), 185_000, "Nikah and Walima coverage"),
        (68, Received("bank"), 75_000, "Advance"),
        (36, Received("wallet"), 50_000, "After the Nikah"),
    ]),
    ("client", "چوہدری اسلم", Some("+923335550103"), &[
        (48, Charge(None), 340_000, "مہندی، بارات اور ولیمہ"),
        (47, Received("cash"), 150_000, "بیعانہ"),
        (8, Received("cash"), 105_000, "دوسری قسط"),
    ]),
    ("client", "Mariam Farooq", Some("+923455550104"), &[(5, Received("bank"), 50_000, "Token for the April dates")]),
    ("client", "Dr. Kamran Rauf", Some("+923015550105"), &[
        (140, Charge(None), 260_000, "Baraat and Walima film"),
        (135, Received("bank"), 90_000, "Advance"),
        (100, Received("bank"), 170_000, "Final payment"),
    ]),
    ("crew", "Shahid Lights", Some("+923225550106"), &[
        (30, Charge(None), 42_000, "Lighting, three nights"),
        (12, Received("cash"), 20_000, "Part payment"),
    ]),
    ("crew", "Naveed Crane Operator", None, &[(9, Charge(Some(4)), 25_000, "Jib at the Baraat")]),
];

#[rustfmt::skip]
const JAIPUR_STUDIO_LEDGERS: &[Ledger] = &[
    ("client", "रिया माथुर", Some("+919829055501"), &[
        (40, Charge(Some(12)), 275_000, "संगीत, फेरे और रिसेप्शन"),
        (39, Received("wallet"), 75_000, "बुकिंग राशि"),
        (6, Received("bank"), 50_000, "दूसरी किस्त"),
    ]),
    ("client", "Aditya Shekhawat", Some("+919414055502"), &[
        (95, Charge(Some(-10)), 420_000, "Three-day wedding at Samode"),
        (92, Received("bank"), 200_000, "Advance"),
        (62, Received("cash"), 150_000, "After the pheras"),
    ]),
    ("client", "Neha Khandelwal", Some("+919928055503"), &[
        (125, Charge(None), 45_000, "Pre-wedding shoot at Amer"),
        (124, Received("wallet"), 45_000, "Paid in full"),
    ]),
    ("crew", "Mukesh Light House", Some("+919782055504"), &[(15, Charge(None), 18_000, "Sangeet lighting")]),
];

#[rustfmt::skip]
const FREELANCER_LEDGERS: &[Ledger] = &[
    ("client", "Sameer Khan", None, &[
        (34, Charge(Some(5)), 35_000, "Engagement shoot"),
        (33, Received("cash"), 15_000, "Advance"),
    ]),
];

pub async fn seed(demo: &Demo) {
    seed_ledgers(demo, LAHORE_STUDIO, "PKR", LAHORE_STUDIO_LEDGERS).await;
    seed_ledgers(demo, LAHORE_FREELANCER, "PKR", FREELANCER_LEDGERS).await;
    seed_ledgers(demo, JAIPUR_STUDIO, "INR", JAIPUR_STUDIO_LEDGERS).await;
    seed_ledgers(demo, JAIPUR_FREELANCER, "INR", FREELANCER_LEDGERS).await;
}

async fn seed_ledgers(demo: &Demo, owner: DemoUser, currency: &str, ledgers: &[Ledger]) {
    let mut device = Device::new(&demo.sign_in(owner).await);
    for (kind, name, phone, entries) in ledgers {
        let client_id = Uuid::new_v4();
        let client = json!({ "kind": kind, "name": name, "phone": phone, "notes": "", "isArchived": false });
        device.apply(build_upsert("client", client_id, client)).await;

        for (index, (age_in_days, entry, amount, note)) in (0..).zip(*entries) {
            let (entry_type, due_offset, method) = match entry {
                Charge(due_offset) => ("charge", *due_offset, None),
                Received(method) => ("received", None, Some(method)),
            };
            let entry = json!({
                "clientId": client_id,
                "type": entry_type,
                "amount": amount,
                "currency": currency,
                "date": demo.get_date(-age_in_days),
                "note": note,
                "method": method,
                "dueDate": due_offset.map(|offset| demo.get_date(offset)),
            });
            demo.rewind_clock(TimeDelta::days(*age_in_days) - TimeDelta::seconds(index));
            device
                .apply(build_upsert(
                    "ledgerEntry",
                    Uuid::new_v4(),
                    json!({ "entry": entry }),
                ))
                .await;
        }
    }
}

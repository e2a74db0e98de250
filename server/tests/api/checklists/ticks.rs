use serde_json::{Value, json};
use sqlx::PgPool;

use crate::{
    harness::get_id,
    projects::wedding::Wedding,
    sync::device::{Device, build_upsert},
};

fn build_tick(item: &Value, is_done: bool, updated_at: &str) -> Value {
    let mut operation = build_upsert("checklistItem", get_id(item), json!({ "isDone": is_done }));
    operation["updatedAt"] = json!(updated_at);
    operation
}

const EARLIER: &str = "2027-03-01T04:00:00Z";
const LATER: &str = "2027-03-01T05:00:00Z";

#[sqlx::test(migrations = false)]
async fn offline_ticks_of_different_items_both_apply(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let crew = wedding.create_booked_crew().await;
    let shots = wedding.list_shots(&crew).await;

    Device::new(&wedding.studio)
        .apply(build_tick(&shots[0], true, LATER))
        .await;
    Device::new(&crew)
        .apply(build_tick(&shots[1], true, EARLIER))
        .await;

    for user in [&wedding.studio, &crew] {
        let shots = wedding.list_shots(user).await;
        assert_eq!([&shots[0]["isDone"], &shots[1]["isDone"]], [true, true]);
    }
}

#[sqlx::test(migrations = false)]
async fn the_later_tick_of_one_item_wins(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let crew = wedding.create_booked_crew().await;
    let shots = wedding.list_shots(&crew).await;
    Device::new(&wedding.studio)
        .apply(build_tick(&shots[0], false, LATER))
        .await;

    let outcome = Device::new(&crew)
        .push_one(build_tick(&shots[0], true, EARLIER))
        .await;

    assert_eq!(outcome["status"], "superseded");
    assert_eq!(wedding.list_shots(&crew).await[0]["isDone"], false);
}

#[sqlx::test(migrations = false)]
async fn the_owner_sees_who_ticked(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let crew = wedding.create_booked_crew().await;
    let shots = wedding.list_shots(&crew).await;
    let mut owner_device = Device::new(&wedding.studio);
    owner_device.pull().await;

    Device::new(&crew).apply(build_tick(&shots[0], true, LATER)).await;

    let item = &owner_device.pull().await["records"]["checklistItem"][0];
    assert_eq!(item["tickedByName"], crew.get_json("/me").await["name"]);
}

#[sqlx::test(migrations = false)]
async fn an_edit_keeps_the_tick(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let mut shot = wedding.list_shots(&wedding.studio).await.remove(0);
    Device::new(&wedding.studio)
        .apply(build_tick(&shot, true, LATER))
        .await;
    shot["text"] = json!("Entrance, from above");

    let path = format!(
        "/checklists/{}/items/{}",
        wedding.get_shot_list_id().await,
        get_id(&shot)
    );
    wedding.studio.put_json(&path, shot).await;

    assert_eq!(wedding.list_shots(&wedding.studio).await[0]["isDone"], true);
}

#[sqlx::test(migrations = false)]
async fn a_tick_by_cancelled_crew_is_dropped(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let crew = wedding.create_booked_crew().await;
    let shots = wedding.list_shots(&crew).await;
    wedding.cancel_crew(&crew).await;

    Device::new(&crew)
        .push_one(build_tick(&shots[0], true, LATER))
        .await;

    assert_eq!(wedding.list_shots(&wedding.studio).await[0]["isDone"], false);
}

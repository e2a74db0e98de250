mod ticks;

use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    harness::{ResponseExt, get_id},
    projects::wedding::Wedding,
    sync::device::{Device, download_records},
};

fn build_item(text: &str) -> Value {
    json!({ "section": "Rituals", "text": text, "isMustHave": false })
}

fn build_checklist(wedding: &Wedding, id: Uuid, item_count: usize) -> Value {
    let items = vec![build_item("Shot"); item_count];
    json!({ "id": id, "projectId": wedding.project_id, "kind": "shotlist", "title": "Extras", "items": items })
}

#[sqlx::test(migrations = false)]
async fn crew_receive_a_new_item(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let mut device = Device::new(&wedding.create_booked_crew().await);
    device.pull().await;

    let path = format!(
        "/checklists/{}/items/{}",
        wedding.get_shot_list_id().await,
        Uuid::new_v4()
    );
    wedding.studio.put_json(&path, build_item("Dhol players")).await;

    assert_eq!(
        device.pull().await["records"]["checklistItem"][0]["text"],
        "Dhol players"
    );
}

#[sqlx::test(migrations = false)]
async fn reorders_items(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let mut item_ids: Vec<Uuid> = wedding
        .list_shots(&wedding.studio)
        .await
        .iter()
        .map(get_id)
        .collect();
    item_ids.swap(0, 2);

    let path = format!("/checklists/{}/order", wedding.get_shot_list_id().await);
    wedding
        .studio
        .put_json(&path, json!({ "itemIds": item_ids }))
        .await;

    let shots = wedding.list_shots(&wedding.studio).await;
    assert_eq!(shots.iter().map(get_id).collect::<Vec<_>>(), item_ids);
}

#[sqlx::test(migrations = false)]
async fn deletes_an_item(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let shots = wedding.list_shots(&wedding.studio).await;

    let path = format!(
        "/checklists/{}/items/{}",
        wedding.get_shot_list_id().await,
        get_id(&shots[0])
    );
    wedding.studio.delete(&path).await.assert_status_success();

    assert_eq!(wedding.list_shots(&wedding.studio).await, shots[1..]);
}

#[sqlx::test(migrations = false)]
async fn refuses_an_item_past_the_limit(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let id = Uuid::new_v4();
    wedding
        .studio
        .post_json("/checklists", build_checklist(&wedding, id, 500))
        .await;

    let path = format!("/checklists/{id}/items/{}", Uuid::new_v4());
    let response = wedding.studio.put(&path).json(&build_item("One more")).await;

    response.assert_error_code("checklist_full");
}

#[sqlx::test(migrations = false)]
async fn refuses_an_event_outside_the_project(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let mut body = build_checklist(&wedding, Uuid::new_v4(), 0);
    body["eventId"] = json!(Uuid::new_v4());

    let response = wedding.studio.post("/checklists").json(&body).await;

    response.assert_status_unprocessable_entity();
}

#[sqlx::test(migrations = false)]
async fn a_list_without_an_event_is_hidden_from_crew(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let crew = wedding.create_booked_crew().await;

    let path = format!("/checklists/{}", wedding.get_shot_list_id().await);
    wedding
        .studio
        .put_json(&path, json!({ "kind": "shotlist", "title": "Mine" }))
        .await;

    assert!(download_records(&crew, "checklistItem").await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn saves_a_list_as_the_first_template(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let id = Uuid::new_v4();
    wedding
        .studio
        .post_json("/checklists", build_checklist(&wedding, id, 2))
        .await;

    wedding
        .studio
        .post_json("/checklist-templates", json!({ "checklistId": id }))
        .await;

    let template = &wedding.studio.get_json("/checklist-templates").await[0];
    assert_eq!(template["items"], json!([build_item("Shot"), build_item("Shot")]));
}

#[sqlx::test(migrations = false)]
async fn templates_are_private(pool: PgPool) {
    let wedding = Wedding::new(pool).await;
    let source = json!({ "checklistId": wedding.get_shot_list_id().await });
    wedding.studio.post_json("/checklist-templates", source).await;

    let templates = wedding
        .app
        .create_studio()
        .await
        .get_json("/checklist-templates")
        .await;

    assert_eq!(templates[0]["id"], Value::Null);
}

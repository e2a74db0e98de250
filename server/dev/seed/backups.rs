use super::Demo;

pub async fn seed(_demo: &Demo) {}

/// Wraps a name or an amount in Unicode isolates, so that it keeps its own direction inside a translated sentence.
pub fn isolate_text(text: &str) -> String {
    format!("\u{2068}{text}\u{2069}")
}

use bytes::Bytes;
use csv::{Terminator, Writer, WriterBuilder};

use crate::error::BoxError;

/// Without it, Excel reads the file in the system's code page.
const BYTE_ORDER_MARK: &str = "\u{feff}";
const FORMULA_PREFIXES: [char; 4] = ['=', '+', '-', '@'];

/// A column's header and how its cells are written.
#[derive(Clone, Copy)]
pub enum Column {
    Text(&'static str),
    Number(&'static str),
}

/// One cell per column. None is an empty cell.
pub type Row = Vec<Option<String>>;

pub fn encode_header(columns: &[Column]) -> Result<Bytes, BoxError> {
    let mut writer = create_writer(BYTE_ORDER_MARK.into());
    writer.write_record(columns.iter().map(|column| {
        let (Column::Text(header) | Column::Number(header)) = *column;
        header
    }))?;
    Ok(writer.into_inner()?.into())
}

pub fn encode_rows(columns: &[Column], rows: Vec<Row>) -> Result<Bytes, BoxError> {
    let mut writer = create_writer(Vec::new());
    for row in rows {
        writer.write_record(row.into_iter().zip(columns).map(|(cell, column)| match column {
            Column::Text(_) => escape_formula(cell.unwrap_or_default()),
            Column::Number(_) => cell.unwrap_or_default(),
        }))?;
    }
    Ok(writer.into_inner()?.into())
}

fn create_writer(buffer: Vec<u8>) -> Writer<Vec<u8>> {
    WriterBuilder::new()
        .terminator(Terminator::CRLF)
        .from_writer(buffer)
}

/// A leading apostrophe makes a spreadsheet read the cell as text.
fn escape_formula(text: String) -> String {
    if text.trim_start().starts_with(FORMULA_PREFIXES) {
        format!("'{text}")
    } else {
        text
    }
}

#[cfg(test)]
mod tests {
    use super::escape_formula;

    #[test]
    fn escapes_every_formula_prefix() {
        for text in ["=2+3", "+923012345678", "-1+2", "@SUM(A1)", "\t=2+3"] {
            assert_eq!(escape_formula(text.to_owned()), format!("'{text}"));
        }
    }

    #[test]
    fn keeps_an_operator_inside_text() {
        assert_eq!(escape_formula("Hira + Omar".to_owned()), "Hira + Omar");
    }
}

use std::io::Cursor;

use base64::{Engine, prelude::BASE64_STANDARD};
use image::{ImageFormat, Rgba, RgbaImage};

/// Returns the PNG data URL of a pad with a looping stroke of `step_count` dots. Zero leaves it blank.
pub fn draw_signature(step_count: u32) -> String {
    let mut pad = RgbaImage::new(600, 240);
    for step in 0..step_count {
        let angle = f64::from(step) / 100.0;
        let height = 70.0 / (1.0 + angle / 6.0) + 10.0 * (angle * 0.7).sin();
        let x = 60.0 + angle * 13.0 + 26.0 * angle.cos();
        let y = 120.0 - height * angle.sin();
        for offset in 0..16 {
            pad.put_pixel(x as u32 + offset % 4, y as u32 + offset / 4, Rgba([0, 0, 0, 255]));
        }
    }
    let mut png = Cursor::new(Vec::new());
    pad.write_to(&mut png, ImageFormat::Png).unwrap();
    format!(
        "data:image/png;base64,{}",
        BASE64_STANDARD.encode(png.into_inner())
    )
}

/// Enough steps for a whole signature.
pub const FULL_STROKE: u32 = 3400;

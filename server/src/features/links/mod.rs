//! What the link pages of quotations and agreements share. A link needs no sign-in: its token is the
//! credential. A page's template extends `links/layout.html` and has the fields `page` and `issuer`.

mod issuer;
mod queries;
mod text;
mod token;
mod unavailable;
mod visitor;

pub use issuer::Issuer;
pub use queries::revoke_token;
pub use text::isolate_text;
pub use token::generate_token;
pub use unavailable::render_unavailable_page;
pub use visitor::Visitor;

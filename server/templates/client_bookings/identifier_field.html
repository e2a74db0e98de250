{%- if site.state.adapters.sms_sender.is_some() %}
{{ fields::input("identifier", "client_bookings.sign_in.phone_or_email", contact.identifier, "dir=\"ltr\" autocomplete=\"tel\" autocapitalize=\"none\" required") }}
{%- else %}
{{ fields::input("identifier", "client_bookings.sign_in.email", contact.identifier, "type=\"email\" dir=\"ltr\" autocomplete=\"email\" required") }}
{%- endif %}

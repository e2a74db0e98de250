<h1>{{ page.translate("client_bookings.sign_in.code_title") }}</h1>
<p class="secondary">{{ page.translate("client_bookings.sign_in.code_sent") }} <strong><bdi dir="ltr">{{ contact.identifier }}</bdi></strong></p>
{{ fields::error_summary() }}
<input type="hidden" name="identifier" value="{{ contact.identifier }}">
{{ fields::input("code", "client_bookings.sign_in.code", "", "class=\"code\" dir=\"ltr\" inputmode=\"numeric\" autocomplete=\"one-time-code\" required") }}
<button class="button primary" name="action" value="confirm">{{ page.translate("client_bookings.sign_in.confirm") }}</button>
<div class="row spread wrap">
  <button class="text-button" name="action" value="resend" formnovalidate>{{ page.translate("client_bookings.sign_in.resend") }}</button>
  <button class="text-button" name="action" value="edit" formnovalidate>{{ page.translate("client_bookings.sign_in.edit") }}</button>
</div>

{% extends "client_bookings/layout.html" %}
{% import "layout/fields.html" as fields %}
{% block document_title %}{{ page.translate("client_bookings.account.title") }} · {{ issuer.name }}{% endblock %}

{% block content %}
<form class="card" method="post" action="{{ site.build_path("/sign-in") }}">
  <input type="hidden" name="csrf" value="{{ csrf_token }}">
  {%- if is_code_step %}
  {% include "client_bookings/code_step.html" %}
  {%- else %}
  <h1>{{ page.translate("client_bookings.account.title") }}</h1>
  <p class="secondary">{{ page.translate("client_bookings.sign_in.explanation") }}</p>
  {{ fields::error_summary() }}
  {% include "client_bookings/identifier_field.html" %}
  <p class="secondary small">{{ page.translate("client_bookings.sign_in.terms") }}</p>
  <button class="button primary" name="action" value="send">{{ page.translate("client_bookings.sign_in.send_code") }}</button>
  {%- endif %}
</form>
<a class="text-link" href="{{ site.build_path("") }}">{{ page.translate("client_bookings.back_to_profile") }}</a>
{% endblock %}

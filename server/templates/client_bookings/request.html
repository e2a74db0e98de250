{% extends "client_bookings/layout.html" %}
{% import "layout/fields.html" as fields %}
{% block document_title %}{{ page.translate("client_bookings.request.title") }} · {{ issuer.name }}{% endblock %}

{% block content %}
<form class="card" method="post" action="{{ site.build_path("/book") }}">
  <input type="hidden" name="csrf" value="{{ csrf_token }}">
  <input type="hidden" name="id" value="{{ form.id }}">
  {%- if is_code_step %}
  <input type="hidden" name="name" value="{{ form.name }}">
  <input type="hidden" name="event.name" value="{{ form.event_name }}">
  <input type="hidden" name="event.date" value="{{ form.date }}">
  <input type="hidden" name="event.startTime" value="{{ form.start_time }}">
  <input type="hidden" name="event.endTime" value="{{ form.end_time }}">
  <input type="hidden" name="event.venue" value="{{ form.venue }}">
  <input type="hidden" name="package" value="{{ form.package }}">
  <input type="hidden" name="message" value="{{ form.message }}">
  {% include "client_bookings/code_step.html" %}
  {%- else %}
  <h1>{{ page.translate("client_bookings.request.title") }}</h1>
  <p class="secondary">{{ page.translate("client_bookings.request.explanation") }}</p>
  {{ fields::error_summary() }}
  {{ fields::input("event.name", "client_bookings.request.event", form.event_name, "dir=\"auto\" list=\"event-names\" required") }}
  {%- let event_names = page.translate("client_bookings.request.event_names") %}
  <datalist id="event-names">{% for event_name in event_names.split(',') %}<option value="{{ event_name }}">{% endfor %}</datalist>
  {{ fields::input("event.date", "client_bookings.request.date", form.date, "type=\"date\" required") }}
  <div class="columns">
    {{ fields::input("event.startTime", "client_bookings.request.start_time", form.start_time, "type=\"time\"") }}
    {{ fields::input("event.endTime", "client_bookings.request.end_time", form.end_time, "type=\"time\"") }}
  </div>
  {{ fields::input("event.venue", "client_bookings.request.venue", form.venue, "dir=\"auto\"") }}
  {%- if !site.profile.packages.is_empty() %}
  <div class="field">
    <label for="package">{{ page.translate("client_bookings.request.package") }}</label>
    <select id="package" name="package">
      <option value="">{{ page.translate("client_bookings.request.no_package") }}</option>
      {%- for package in site.profile.packages.iter() %}
      <option value="{{ package.title }}"{% if package.title == form.package %} selected{% endif %}>{{ package.title }}</option>
      {%- endfor %}
    </select>
  </div>
  {%- endif %}
  {{ fields::textarea("message", "client_bookings.request.message", form.message) }}
  {{ fields::input("name", "client_bookings.request.name", form.name, "dir=\"auto\" autocomplete=\"name\" required") }}
  {%- if site.session.user.is_none() %}
  {% include "client_bookings/identifier_field.html" %}
  <p class="secondary small">{{ page.translate("client_bookings.request.code_hint") }} {{ page.translate("client_bookings.sign_in.terms") }}</p>
  {%- endif %}
  <button class="button primary" name="action" value="send">{{ page.translate("client_bookings.request.submit") }}</button>
  {%- endif %}
</form>
<a class="text-link" href="{{ site.build_path("") }}">{{ page.translate("client_bookings.back_to_profile") }}</a>
{% endblock %}

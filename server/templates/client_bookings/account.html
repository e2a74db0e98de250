{% extends "client_bookings/layout.html" %}
{% block document_title %}{{ page.translate("client_bookings.account.title") }} · {{ issuer.name }}{% endblock %}

{% block content %}
<h1>{{ page.translate("client_bookings.account.title") }}</h1>
{%- for request in requests.iter() %}
{%- let badge = self.get_request_badge(request) %}
<section class="card booking">
  <div class="row spread wrap">
    <h2><bdi class="user-text">{{ request.event.name }}</bdi></h2>
    <span class="pill {{ badge.tone }}">{{ self.format_badge(badge) }}</span>
  </div>
  <p class="secondary">{{ request.event.format_schedule(page.language.clone()) }}</p>
  <p class="secondary"><bdi class="user-text">{{ request.event.venue }}</bdi></p>
  {%- if !request.reply.is_empty() %}
  <blockquote class="user-text" dir="auto">{{ request.reply }}</blockquote>
  {%- endif %}
  {%- if badge.key == "waiting" %}
  <p class="notice info" role="status">{{ page.translate("client_bookings.account.request_sent") }}</p>
  {%- else if badge.key == "confirmed" %}
  <a class="text-link" href="{{ self.build_booking_path(request) }}">{{ page.translate("client_bookings.cancel.title") }}</a>
  {%- else if request.is_reviewed %}
  <p class="notice success" role="status">{{ page.translate("client_bookings.review.thanks") }}</p>
  {%- else if badge.key == "completed" %}
  <a class="button primary" href="{{ self.build_booking_path(request) }}">{{ page.translate("client_bookings.review.title") }}</a>
  {%- endif %}
</section>
{%- else %}
<section class="card empty"><p class="secondary">{{ page.translate("client_bookings.account.no_requests") }}</p></section>
{%- endfor %}

{%- if !documents.is_empty() %}
<h2 class="section-title">{{ page.translate("client_bookings.account.documents") }}</h2>
<section class="card divided">
  {%- for document in documents.iter() %}
  <a class="row spread document" href="{{ document.path }}">
    <span>
      {%- if !document.title.is_empty() %}
      <strong><bdi class="user-text">{{ document.title }}</bdi></strong><br>
      {%- endif %}
      <span class="secondary small">{{ document.caption }}{% if let Some(amount) = document.amount %} · <span class="money">{{ amount }}</span>{% endif %}</span>
    </span>
    <span class="pill {{ document.badge.tone }}">{{ self.format_badge(document.badge) }}</span>
  </a>
  {%- endfor %}
</section>
{%- endif %}

<a class="button" href="{{ site.build_path("/book") }}">{{ page.translate("client_bookings.request.title") }}</a>
<form class="row spread wrap" method="post" action="{{ site.build_path("/sign-out") }}">
  <input type="hidden" name="csrf" value="{{ csrf_token }}">
  <a class="text-link" href="{{ site.build_path("") }}">{{ page.translate("client_bookings.back_to_profile") }}</a>
  <button class="text-button">{{ page.translate("client_bookings.account.sign_out") }}</button>
</form>
{% endblock %}

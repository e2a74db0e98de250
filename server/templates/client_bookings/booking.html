{% extends "client_bookings/layout.html" %}
{% import "layout/fields.html" as fields %}
{% block document_title %}{{ page.translate("client_bookings.account.title") }} · {{ issuer.name }}{% endblock %}

{% block content %}
<section class="summary-card">
  <p class="eyebrow">{{ request.event.format_schedule(page.language.clone()) }}</p>
  <h1><bdi class="user-text">{{ request.event.name }}</bdi></h1>
</section>
<form class="card" method="post">
  <input type="hidden" name="csrf" value="{{ csrf_token }}">
  {{ fields::error_summary() }}
  {%- if form.action == BookingAction::Review %}
  <h2 id="stars-label">{{ page.translate("client_bookings.review.question") }}</h2>
  <div class="field">
    <div class="star-input" role="radiogroup" aria-labelledby="stars-label">
      {%- for star_count in 1..=5 %}
      <label><input type="radio" name="stars" value="{{ star_count }}" aria-label="{{ page.translate_with("client_bookings.review.star_count", "count", star_count) }}" required{% if form.stars == star_count.to_string() %} checked{% endif %}></label>
      {%- endfor %}
    </div>
    {{ fields::error_message("stars") }}
  </div>
  {{ fields::textarea("text", "client_bookings.review.text", form.text) }}
  <p class="secondary small">{{ page.translate("client_bookings.review.public") }}</p>
  <button class="button primary" name="action" value="review">{{ page.translate("client_bookings.review.submit") }}</button>
  {%- else %}
  <h2>{{ page.translate("client_bookings.cancel.title") }}</h2>
  {{ fields::textarea("reason", "client_bookings.cancel.reason", form.reason) }}
  <button class="button danger" name="action" value="cancel">{{ page.translate("client_bookings.cancel.title") }}</button>
  {%- endif %}
</form>
<a class="text-link" href="{{ site.build_path("/me") }}">{{ page.translate("client_bookings.account.title") }}</a>
{% endblock %}

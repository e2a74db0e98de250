{% extends "staff/console.html" %}
{% block title %}Report{% endblock %}
{% block content %}
<h1>{{ self::format_code(report.target_type_code) }} by <bdi>{{ report.copied_author_name }}</bdi></h1>
<div class="columns">
  <div class="stack">
    <section class="card">
      <h2>As it was when reported</h2>
      <p class="user-text" dir="auto">{{ report.copied_text }}</p>
      {% if !report.image_positions.is_empty() %}
      <div class="row wrap">
        {% for position in report.image_positions %}
        <img class="thumbnail" src="/staff/reports/{{ report.id }}/images/{{ position }}" alt="Reported image {{ loop.index }}">
        {% endfor %}
      </div>
      {% endif %}
    </section>
    <section class="card">
      <div class="row spread"><h2>Reason</h2><span class="pill warning">{{ self::format_code(report.reason) }}</span></div>
      {% if !report.details.is_empty() %}<p class="user-text" dir="auto">{{ report.details }}</p>{% endif %}
      <p class="secondary small">Reported {{ console.format_age(report.created_at) }} by <a href="/staff/users/{{ report.reporter_id }}"><bdi>{% if report.reporter_name.is_empty() %}a deleted account{% else %}{{ report.reporter_name }}{% endif %}</bdi></a></p>
    </section>
  </div>
  <div class="stack">
    {% include "staff/user_card.html" %}
    {% if report.status == "open" %}
    <form method="post" class="card">
      {% include "staff/csrf.html" %}
      <fieldset class="stack">
        <legend><h2>Decision</h2></legend>
        <label class="row"><input type="radio" name="decision" value="dismiss" required>Dismiss the report</label>
        <label class="row"><input type="radio" name="decision" value="remove">Remove the content</label>
        <label class="row"><input type="radio" name="decision" value="suspend">Remove it and suspend the author</label>
      </fieldset>
      <p class="secondary small">Removal cannot be undone. A profile loses its bio, skills and photos, and a job is cancelled with its bookings.</p>
      <button class="button primary">Apply decision</button>
    </form>
    {% else %}
    <p class="notice info">This report was {{ report.status }}.</p>
    {% endif %}
  </div>
</div>
{% endblock %}

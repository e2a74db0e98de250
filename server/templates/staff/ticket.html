{% extends "staff/console.html" %}
{% block title %}Ticket{% endblock %}
{% block content %}
<h1><bdi>{{ ticket.subject }}</bdi></h1>
<div class="columns">
  <div class="stack">
    {% for message in messages %}
    <article class="{% if message.is_from_staff %}summary-card{% else %}card{% endif %}">
      <p class="secondary small"><bdi>{% if message.is_from_staff %}Lamha support{% else %}{{ user.name }}{% endif %}</bdi> · {{ console.format_age(message.created_at) }}</p>
      <p class="user-text" dir="auto">{{ message.body }}</p>
    </article>
    {% endfor %}
    <form method="post" class="card">
      {% include "staff/csrf.html" %}
      <input type="hidden" name="id" value="{{ reply_id }}">
      <label class="field">Reply
        <textarea name="body" rows="5" dir="auto" required{% if refused_reply.is_some() %} aria-invalid="true"{% endif %}>{{ refused_reply.unwrap_or_default() }}</textarea>
      </label>
      {% if refused_reply.is_some() %}<p class="notice error" role="alert">Write between 1 and {{ crate::limits::MAX_DESCRIPTION_LENGTH }} characters.</p>{% endif %}
      <button class="button primary">Send reply</button>
    </form>
  </div>
  <div class="stack">
    {% include "staff/user_card.html" %}
    {% if ticket.status == TicketStatus::Closed %}
    <p class="notice info">This ticket is closed. A new message reopens it.</p>
    {% else %}
    <form method="post" action="/staff/tickets/{{ ticket.id }}/close" class="stack">
      {% include "staff/csrf.html" %}
      <button class="button">Close ticket</button>
    </form>
    {% endif %}
  </div>
</div>
{% endblock %}

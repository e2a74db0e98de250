{% extends "layout/base.html" %}
{% block title %}Staff sign-in{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ page.get_static_url("staff.css") }}">{% endblock %}
{% block body_class %}staff-sign-in{% endblock %}
{% block header %}{% endblock %}
{% block content %}
<section class="summary-card">
  <span class="brand"><img src="{{ page.get_static_url("icon.svg") }}" alt="" width="28" height="28">Lamha</span>
  <h1>Staff console</h1>
  <p class="secondary">Verification, reports and support.</p>
</section>
{% if step == Step::Email %}
<form method="post" action="/staff/sign-in" class="card">
  <label class="field">E-mail address
    <input type="email" name="email" value="{{ email }}" autocomplete="email" required autofocus>
  </label>
  {% if let Some(error) = error %}<p class="notice error" role="alert">{{ error }}</p>{% endif %}
  <button class="button primary">Send code</button>
</form>
{% else %}
<form method="post" action="/staff/sign-in/code" class="card">
  <p class="secondary">If {{ email }} belongs to a staff member, a code is on its way.</p>
  <input type="hidden" name="email" value="{{ email }}">
  <label class="field">6-digit code
    <input name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
  </label>
  {% if let Some(error) = error %}<p class="notice error" role="alert">{{ error }}</p>{% endif %}
  <button class="button primary">Sign in</button>
  <a class="button" href="/staff/sign-in">Back</a>
</form>
{% endif %}
{% endblock %}
{% block footer %}{% endblock %}

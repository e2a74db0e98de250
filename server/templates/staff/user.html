{% extends "staff/console.html" %}
{% macro badge_form(kind, name, has_badge) %}
<form method="post" class="stack">
  {% include "staff/csrf.html" %}
  <input type="hidden" name="kind" value="{{ kind }}">
  {% if has_badge %}
  <button class="button danger" name="action" value="revoke_badge">Revoke {{ name }}</button>
  {% else %}
  <button class="button" name="action" value="grant_badge">Grant {{ name }}</button>
  {% endif %}
</form>
{% endmacro %}
{% block title %}User{% endblock %}
{% block content %}
<h1>User</h1>
<div class="columns">
  <div class="stack">
    {% include "staff/user_card.html" %}
    <section class="card">
      <table>
        <tr><th scope="row">Phone</th><td>{{ user.phone.as_deref().unwrap_or("None") }}</td></tr>
        <tr><th scope="row">E-mail</th><td>{{ user.email.as_deref().unwrap_or("None") }}</td></tr>
        <tr><th scope="row">Id</th><td>{{ user.id }}</td></tr>
      </table>
      {% if !user.bio.is_empty() %}<p class="user-text" dir="auto">{{ user.bio }}</p>{% endif %}
    </section>
  </div>
  {% if !user.is_deleted %}
  <div class="stack">
    {% if user.role != "client" %}
    <section class="card">
      <h2>Badges</h2>
      {% call badge_form("identity", "identity badge", user.is_id_verified) %}{% endcall %}
      {% if user.role == "studio" %}{% call badge_form("studio", "Verified Studio", user.has_studio_badge) %}{% endcall %}{% endif %}
    </section>
    {% endif %}
    <form method="post" class="card">
      {% include "staff/csrf.html" %}
      <h2>Access</h2>
      {% if user.is_suspended %}
      <button class="button" name="action" value="reinstate">Reinstate</button>
      {% else %}
      <label class="row"><input type="checkbox" required>Sign this user out everywhere, and hide their profile and content</label>
      <button class="button danger" name="action" value="suspend">Suspend</button>
      {% endif %}
    </form>
  </div>
  {% endif %}
</div>
{% endblock %}

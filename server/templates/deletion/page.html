{% extends "layout/base.html" %}
{% block title %}{{ page.translate("deletion.title") }}{% endblock %}
{% block content %}
{% if step == Step::Deleted %}
<section class="summary-card" role="status">
  <h1>{{ page.translate("deletion.deleted.title") }}</h1>
  <p>{{ page.translate("deletion.deleted.text") }}</p>
</section>
{% else %}
<h1>{{ page.translate("deletion.title") }}</h1>
<p class="notice warning">{{ page.translate("deletion.warning") }}</p>
{% endif %}
{% if step == Step::Identifier %}
<section class="card">
  <h2>{{ page.translate("deletion.erased.heading") }}</h2>
  <p>{{ page.translate("deletion.erased.text") }}</p>
</section>
<section class="card">
  <h2>{{ page.translate("deletion.retained.heading") }}</h2>
  <p>{{ page.translate("deletion.retained.text") }}</p>
</section>
<form method="post" action="{{ page.localize_path("/delete-account") }}" class="card">
  <label class="field">{{ page.translate("deletion.identifier") }}
    <input name="identifier" value="{{ identifier }}" dir="ltr" placeholder="+92 300 1234567" autocomplete="username" autocapitalize="none" required{% if error.is_some() %} autofocus{% endif %}>
  </label>
  {% if let Some(error) = error %}<p class="notice error" role="alert">{{ error }}</p>{% endif %}
  <button class="button primary">{{ page.translate("deletion.send_code") }}</button>
</form>
{% else if step == Step::Code %}
<form method="post" action="{{ page.localize_path("/delete-account/confirm") }}" class="card">
  <p class="secondary">{{ page.translate("deletion.code_sent") }} <bdi dir="ltr">{{ identifier }}</bdi></p>
  <input type="hidden" name="identifier" value="{{ identifier }}">
  <label class="field">{{ page.translate("deletion.code") }}
    <input name="code" dir="ltr" inputmode="numeric" autocomplete="one-time-code" required autofocus>
  </label>
  {% if let Some(error) = error %}<p class="notice error" role="alert">{{ error }}</p>{% endif %}
  <button class="button danger">{{ page.translate("deletion.confirm") }}</button>
  <a class="button" href="{{ page.localize_path("/delete-account") }}">{{ page.translate("deletion.back") }}</a>
</form>
{% endif %}
{% endblock %}

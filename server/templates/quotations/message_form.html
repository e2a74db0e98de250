{%- let is_change = form.step == Step::Change %}
<form class="card" method="post">
  <input type="hidden" name="revision" value="{{ quotation.revision }}">
  <h2>{% if is_change %}{{ page.translate("quotations.form.change") }}{% else %}{{ page.translate("quotations.form.decline_submit") }}{% endif %}</h2>
  <div class="field">
    <label for="text">{% if is_change %}{{ page.translate("quotations.form.change_message") }}{% else %}{{ page.translate("quotations.form.decline_message") }}{% endif %}</label>
    <textarea id="text" name="text" rows="4" dir="auto"{% if is_change %} required{% endif %}
      {%- if form.error.is_some() %} aria-invalid="true" aria-describedby="error" autofocus{% endif %}>{{ form.text }}</textarea>
    {% include "quotations/field_error.html" %}
  </div>
  {%- if is_change %}
  <button class="button primary">{{ page.translate("quotations.form.change_submit") }}</button>
  {%- else %}
  <button class="button danger">{{ page.translate("quotations.form.decline_submit") }}</button>
  {%- endif %}
  <a class="button" href="{{ self.get_link_path() }}">{{ page.translate("quotations.form.back") }}</a>
</form>

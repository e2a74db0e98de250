{#- Form fields for a template that has `page: PageContext` and `errors: FormErrors`. `name` is also the error's field. #}

{% macro error_message(name) -%}
{% if let Some(message) = errors.find_message(name) %}<p class="field-error" id="{{ name }}-error" role="alert">{{ message }}</p>{% endif %}
{%- endmacro %}

{% macro error_summary() -%}
{% if let Some(message) = errors.summary %}<p class="notice error" role="alert">{{ message }}</p>{% endif %}
{%- endmacro %}

{#- `attributes` is markup, so it is always a literal. #}
{% macro input(name, label_key, value, attributes) -%}
<div class="field">
  <label for="{{ name }}">{{ page.translate(label_key) }}</label>
  <input id="{{ name }}" name="{{ name }}" value="{{ value }}" {{ attributes|safe }}{% if errors.find_message(name).is_some() %} aria-invalid="true" aria-describedby="{{ name }}-error" autofocus{% endif %}>
  {%- if let Some(message) = errors.find_message(name) %}<p class="field-error" id="{{ name }}-error" role="alert">{{ message }}</p>{% endif %}
</div>
{%- endmacro %}

{% macro textarea(name, label_key, value) -%}
<div class="field">
  <label for="{{ name }}">{{ page.translate(label_key) }}</label>
  <textarea id="{{ name }}" name="{{ name }}" rows="4" dir="auto"{% if errors.find_message(name).is_some() %} aria-invalid="true" aria-describedby="{{ name }}-error" autofocus{% endif %}>{{ value }}</textarea>
  {%- if let Some(message) = errors.find_message(name) %}<p class="field-error" id="{{ name }}-error" role="alert">{{ message }}</p>{% endif %}
</div>
{%- endmacro %}

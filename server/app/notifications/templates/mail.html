<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px 16px; background: #131313">
    <div style="max-width: 440px; margin: auto; font: 16px/1.5 Helvetica, Arial, sans-serif">
      <p style="margin: 0 0 16px; color: #ffffff; font: 24px Georgia, serif">
        Blush <em style="color: #ff6b9d">Hour</em>
      </p>
      <div style="padding: 24px; border-radius: 16px; background: #1f1f1f; color: #ffffff">
        <h1 style="margin: 0 0 8px; font: 26px/1.25 Georgia, serif">{{ title }}</h1>
        <p style="margin: 0; color: #b3b3b3">{{ body }}</p>
        {% if code %}
        <p style="margin: 20px 0 0; color: #ff6b9d; font-size: 32px; letter-spacing: 4px">
          <strong>{{ code }}</strong>
        </p>
        {% endif %}
      </div>
      <p style="margin: 16px 0 0; color: #9e9e9e; font-size: 13px">{{ footer }}</p>
    </div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f2f2f7">
    <table
      role="presentation"
      align="center"
      width="100%"
      cellpadding="0"
      cellspacing="0"
      style="max-width: 480px; table-layout: fixed; font-family: Roboto, Helvetica, Arial, sans-serif; color: #1c1c1e"
    >
      <tr>
        <td style="padding: 22px 32px; border-radius: 16px 16px 0 0; background: #2563eb">
          <span style="font-size: 22px; font-weight: 700; letter-spacing: -0.3px; color: #ffffff">Cubemark</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 32px; border-radius: 0 0 16px 16px; background: #ffffff; overflow-wrap: break-word">
          <h1 style="margin: 0 0 12px; font-size: 24px; line-height: 30px">{{ content.subject }}</h1>
          <p style="margin: 0 0 24px; font-size: 16px; line-height: 24px; color: #3c3c43">{{ content.introduction }}</p>
          <a href="{{ content.url }}" style="display: block; text-decoration: none; text-align: center">
            <span style="display: block; padding: 15px; border-radius: 12px; background: #2563eb; color: #ffffff">
              <strong style="font-size: 17px">{{ content.action_label }}</strong>
            </span>
          </a>
          <p style="margin: 24px 0 8px; font-size: 14px; text-align: center; color: #636366">
            Or type this code in Cubemark
          </p>
          <p style="margin: 0; padding: 14px; border-radius: 12px; background: #f2f2f7; text-align: center">
            <strong style="font-size: 30px; letter-spacing: 8px">{{ content.code }}</strong>
          </p>
        </td>
      </tr>
      <tr>
        <td style="padding: 20px 32px; font-size: 13px; line-height: 19px; text-align: center; color: #636366">
          {{ content.footnote }}
        </td>
      </tr>
    </table>
  </body>
</html>

const FALLBACK_MESSAGE = "Something went wrong. Try again.";

const MESSAGES_BY_CODE = {
  unreachable: "Can't reach the server. Check your connection and try again.",
  invalid_credentials: "That email and password don't match. Try again, or sign in with an email link.",
  email_taken: "An account with this email already exists. Sign in instead.",
  invalid_link: "This link has expired or was already used. Ask for a new one.",
  invalid_code: "That code is wrong or has expired. Check the newest email.",
  wrong_password: "That isn't your current password.",
  last_owner: "A company workspace needs an owner. Transfer ownership or delete the workspace first.",
  already_member: "Already a member",
  already_invited: "This address already has an invite. You can resend it from the list.",
  invite_code_required: "Enter the code from the invite email.",
  invite_expired: "This invite has expired. Ask an admin to send it again.",
  invite_email_mismatch: "This invite was sent to another email address. Sign in with that address.",
  workspace_not_found: "You are no longer a member of this workspace, or it was deleted.",
  name_mismatch: "Type the workspace's name exactly as it is shown.",
  unknown_member: "This person is no longer a member.",
  unknown_branch: "The chosen branch no longer exists. Choose another one.",
  unknown_divisor: "This workspace has never used this record's divisor.",
  branch_name_taken: "A branch with this name already exists.",
  edit_conflict: "Someone changed this measurement later, so their version was kept. Yours is in the history.",
  measurement_purged: "This measurement was deleted more than 30 days ago and can't be changed.",
  inspection_locked: "This report is submitted and can't be changed. Create a correction instead.",
  photo_required: "Photo required: add at least one photo to each damage item.",
  unsupported_media: "This file isn't a photo that Cubemark can read.",
  file_too_large: "This file is too large to upload.",
  storage_full: "The server has no room for more files. Tell your administrator.",
  upload_failed: "Upload failed – retry",
  file_missing: "A photo is no longer on this device. Remove it, or take it again.",
  snapshot_unusable: "Its file was missing or damaged. The measurement itself is not affected.",
  unknown_file_key: "A photo is no longer on the server. Remove it, or take it again.",
  device_storage_full: "This device couldn't save your work. Free up some storage and try again.",
  storage_unreadable: "Some data saved on this device can't be read. It has been left untouched.",
  storage_version: "The data on this device was saved by a newer Cubemark. Update the app to open it.",
  export_too_large: "That's too many records for a phone. Narrow the filters, or export from the web panel.",
  xlsx_row_limit: "An Excel workbook takes at most 100,000 rows. Narrow the filters, or export as CSV.",
  date_range_too_long: "That period is too long. Choose at most 366 days.",
  empty_export: "There is nothing to export.",
};

const MESSAGES_BY_STATUS = {
  401: "Your session has ended. Sign in again.",
  403: "Your role in this workspace doesn't allow this.",
  404: "This is no longer available, or you no longer have access to it.",
  413: "This is too large to send.",
  422: "Some details aren't valid. Check them and try again.",
  429: "Too many attempts. Wait a few minutes and try again.",
  503: "The server is busy or restarting. Try again in a moment.",
};

/** Returns the users' words for `error`, which may be an `ApiError`, its stored `{code, status}` or any other error. */
export function describeError(error) {
  return MESSAGES_BY_CODE[error?.code] ?? MESSAGES_BY_STATUS[error?.status] ?? FALLBACK_MESSAGE;
}

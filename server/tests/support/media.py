def list_stored_files(context, workspace_id):
    return [path for path in (context.settings.media_directory / workspace_id).rglob("*") if path.is_file()]

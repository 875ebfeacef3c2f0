use tauri_build::{AppManifest, Attributes};

// Naming the commands puts each one behind a permission in capabilities/.
const COMMANDS: &[&str] = &[
    "sql_open",
    "sql_close",
    "sql_backup",
    "sql_exec",
    "sql_query",
    "set_tray_title",
    "set_tray_menu",
    "show_reminder",
    "close_reminder",
    "show_window",
    "hide_window",
    "quit",
];

fn main() {
    tauri_build::try_build(Attributes::new().app_manifest(AppManifest::new().commands(COMMANDS)))
        .expect("the Tauri configuration is valid");
}

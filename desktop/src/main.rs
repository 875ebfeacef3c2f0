//! Glue only. The rules, schema and screens are the app's own TypeScript.
#![cfg_attr(not(debug_assertions), windows_subsystem = "windows")]

mod database;
mod reminders;
mod tray;
mod windows;

use std::time::{Duration, SystemTime, UNIX_EPOCH};
use std::{env, thread};
use tauri::{AppHandle, Emitter};

/// The system passes this when it opens the app at login.
const AT_LOGIN: &str = "--at-login";

/// A hidden web view's own timers are slowed or stopped, but it still hears events.
fn beat(app: AppHandle) {
    loop {
        let now = SystemTime::now()
            .duration_since(UNIX_EPOCH)
            .unwrap_or_default();
        thread::sleep(Duration::from_secs(1) - Duration::from_nanos(now.subsec_nanos().into()));
        let _ = app.emit_to(windows::MAIN, "heartbeat", ());
    }
}

#[tauri::command]
fn quit(app: AppHandle) {
    app.exit(0);
}

fn main() {
    // WebKitGTK's GPU renderer holds 80 MB or more while hidden, and these still screens do not need it.
    // SAFETY: no other thread has started.
    #[cfg(target_os = "linux")]
    unsafe {
        env::set_var("WEBKIT_DISABLE_DMABUF_RENDERER", "1")
    };

    tauri::Builder::default()
        .plugin(tauri_plugin_single_instance::init(|app, args, _| {
            if !args.iter().any(|arg| arg == AT_LOGIN) {
                let _ = windows::show_window(app.clone(), windows::MAIN);
            }
        }))
        .plugin(tauri_plugin_autostart::Builder::new().arg(AT_LOGIN).build())
        .plugin(tauri_plugin_dialog::init())
        .plugin(tauri_plugin_fs::init())
        .plugin(tauri_plugin_global_shortcut::Builder::new().build())
        .manage(database::Databases::default())
        .manage(reminders::Shown::default())
        .setup(|app| {
            tray::create(app.handle())?;
            windows::on_launch(app.handle(), env::args_os().any(|arg| arg == AT_LOGIN))?;
            let handle = app.handle().clone();
            thread::spawn(move || beat(handle));
            Ok(())
        })
        .on_window_event(windows::on_event)
        .invoke_handler(tauri::generate_handler![
            database::sql_open,
            database::sql_close,
            database::sql_backup,
            database::sql_exec,
            database::sql_query,
            tray::set_tray_title,
            tray::set_tray_menu,
            reminders::show_reminder,
            reminders::close_reminder,
            windows::show_window,
            windows::hide_window,
            quit,
        ])
        .build(tauri::generate_context!())
        .expect("the app could not start")
        .run(|_app, _event| {
            // Finder, Spotlight and the Dock send this instead of starting a second copy.
            #[cfg(target_os = "macos")]
            if let tauri::RunEvent::Reopen { .. } = _event {
                let _ = windows::show_window(_app.clone(), windows::MAIN);
            }
        });
}

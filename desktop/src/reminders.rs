//! System notifications. Only on Linux can the app take one down again.

use crate::windows::MAIN;
use notify_rust::{Notification, NotificationResponse};
use serde::Deserialize;
use tauri::{AppHandle, Emitter, Manager};

pub use platform::Shown;

#[derive(Deserialize)]
pub struct Reminder {
    id: String,
    title: String,
    body: String,
    /// Each button's answer and label.
    buttons: Vec<(String, String)>,
}

#[tauri::command]
pub async fn show_reminder(app: AppHandle, reminder: Reminder) -> Result<(), String> {
    let mut notification = Notification::new();
    notification
        .appname(&app.package_info().name)
        .summary(&reminder.title)
        .body(&reminder.body);
    for (answer, label) in &reminder.buttons {
        notification.action(answer, label);
    }
    platform::show(app, reminder, notification)
        .await
        .map_err(|error| error.to_string())
}

#[tauri::command]
pub async fn close_reminder(app: AppHandle, id: String) {
    app.state::<Shown>().close(&id).await;
}

/// Gives a function that tells the page how a reminder was answered.
fn reporter(app: AppHandle, id: String) -> impl FnOnce(&NotificationResponse) {
    move |response| {
        let answer = match response {
            NotificationResponse::Default => "open",
            NotificationResponse::Action(answer) => answer,
            _ => return,
        };
        let _ = app.emit_to(MAIN, "reminder-answer", (&id, answer));
    }
}

#[cfg(target_os = "linux")]
mod platform {
    use super::*;
    use notify_rust::NotificationHandle;
    use std::collections::HashMap;
    use std::sync::Arc;
    use tauri::async_runtime::{Mutex, spawn, spawn_blocking};

    #[derive(Default)]
    pub struct Shown(Mutex<HashMap<String, Arc<NotificationHandle>>>);

    impl Shown {
        pub async fn close(&self, id: &str) {
            if let Some(handle) = self.0.lock().await.remove(id) {
                handle.close_async().await;
            }
        }
    }

    pub async fn show(
        app: AppHandle,
        reminder: Reminder,
        mut notification: Notification,
    ) -> notify_rust::error::Result<()> {
        // Most daemons read the body as markup.
        let capabilities = spawn_blocking(notify_rust::get_capabilities).await;
        if matches!(capabilities, Ok(Ok(names)) if names.iter().any(|name| name == "body-markup")) {
            notification.body(
                &reminder
                    .body
                    .replace('&', "&amp;")
                    .replace('<', "&lt;")
                    .replace('>', "&gt;"),
            );
        }
        // A click on the notification itself.
        notification.action("default", "Open");

        let handle = Arc::new(notification.show_async().await?);
        app.state::<Shown>()
            .0
            .lock()
            .await
            .insert(reminder.id.clone(), handle.clone());
        spawn(async move {
            handle
                .wait_for_action_async(reporter(app, reminder.id))
                .await
        });
        Ok(())
    }
}

#[cfg(not(target_os = "linux"))]
mod platform {
    use super::*;
    use std::thread;

    #[derive(Default)]
    pub struct Shown {}

    impl Shown {
        pub async fn close(&self, _id: &str) {}
    }

    pub async fn show(
        app: AppHandle,
        reminder: Reminder,
        mut notification: Notification,
    ) -> notify_rust::error::Result<()> {
        let identifier = &app.config().identifier;
        #[cfg(target_os = "macos")]
        {
            let _ = notify_rust::set_application(identifier);
            notification.sound_name("NSUserNotificationDefaultSoundName");
        }
        #[cfg(windows)]
        notification
            .app_id(identifier)
            .sound_name("Default")
            // Keeps the toast up. Once one has timed out, its answer is never heard.
            .urgency(notify_rust::Urgency::Critical);

        let handle = notification.show()?;
        // This blocks for as long as the notification stays. On macOS it is also what sends it.
        thread::spawn(move || handle.wait_for_response(reporter(app, reminder.id)));
        Ok(())
    }
}

//! System notifications. Only on Linux do they have buttons, or come down again.

use notify_rust::Notification;
use serde::Deserialize;
use tauri::{AppHandle, Manager};

pub use platform::Shown;

#[derive(Deserialize)]
#[cfg_attr(not(target_os = "linux"), allow(dead_code))]
pub struct Notice {
    id: String,
    title: String,
    body: String,
    /// Each button's answer and label.
    buttons: Vec<(String, String)>,
}

#[tauri::command]
pub async fn show_notice(app: AppHandle, notice: Notice) -> Result<(), String> {
    let mut notification = Notification::new();
    notification
        .appname(&app.package_info().name)
        .summary(&notice.title)
        .body(&notice.body);
    platform::show(app, notice, notification)
        .await
        .map_err(|error| error.to_string())
}

#[tauri::command]
pub async fn close_notice(app: AppHandle, id: String) {
    app.state::<Shown>().close(&id).await;
}

#[cfg(target_os = "linux")]
mod platform {
    use super::*;
    use notify_rust::{NotificationHandle, NotificationResponse, error::Result};
    use std::collections::HashMap;
    use std::sync::Arc;
    use tauri::Emitter;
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
        notice: Notice,
        mut notification: Notification,
    ) -> Result<()> {
        // Most daemons read the body as markup.
        let capabilities = spawn_blocking(notify_rust::get_capabilities).await;
        if matches!(capabilities, Ok(Ok(names)) if names.iter().any(|name| name == "body-markup")) {
            notification.body(
                &notice
                    .body
                    .replace('&', "&amp;")
                    .replace('<', "&lt;")
                    .replace('>', "&gt;"),
            );
        }
        notification.action("default", "Open");
        for (answer, label) in &notice.buttons {
            notification.action(answer, label);
        }

        let handle = Arc::new(notification.show_async().await?);
        app.state::<Shown>()
            .0
            .lock()
            .await
            .insert(notice.id.clone(), handle.clone());
        let report = move |response: &NotificationResponse| {
            let answer = match response {
                NotificationResponse::Default => "open",
                NotificationResponse::Action(answer) => answer,
                _ => return,
            };
            let _ = app.emit_to(crate::windows::MAIN, "notice-answer", (&notice.id, answer));
        };
        spawn(async move { handle.wait_for_action_async(report).await });
        Ok(())
    }
}

#[cfg(not(target_os = "linux"))]
mod platform {
    use super::*;

    #[derive(Default)]
    pub struct Shown {}

    impl Shown {
        pub async fn close(&self, _id: &str) {}
    }

    #[allow(unused_mut)]
    pub async fn show(
        app: AppHandle,
        _: Notice,
        mut notification: Notification,
    ) -> notify_rust::error::Result<()> {
        let identifier = &app.config().identifier;
        #[cfg(target_os = "macos")]
        let _ = notify_rust::set_application(identifier);
        #[cfg(windows)]
        notification.app_id(identifier);
        notification.show().map(drop)
    }
}

//! Windows are hidden and never closed: the main one runs the app.

use std::thread;
use std::time::Duration;
use tauri::{AppHandle, Error, Manager, Webview, Window, WindowEvent};

pub const MAIN: &str = "main";

#[tauri::command]
pub fn show_window(app: AppHandle, label: &str) -> tauri::Result<()> {
    let window = app.get_webview_window(label).ok_or(Error::WindowNotFound)?;
    #[cfg(target_os = "macos")]
    {
        if label == MAIN {
            app.set_activation_policy(tauri::ActivationPolicy::Regular)?;
        }
        app.show()?;
    }
    if label != MAIN {
        window.center()?;
    }
    if window.is_minimized()? {
        window.unminimize()?;
    }
    window.show()?;
    // GTK shows the window a little later, and ignores a request for focus until then.
    thread::spawn(move || {
        for _ in 0..100 {
            if window.is_visible().unwrap_or(true) && !window.is_minimized().unwrap_or(false) {
                break;
            }
            thread::sleep(Duration::from_millis(5));
        }
        window.set_focus()?;
        AsRef::<Webview>::as_ref(&window).set_focus()
    });
    Ok(())
}

#[tauri::command]
pub fn hide_window(window: Window) -> tauri::Result<()> {
    window.hide()?;
    #[cfg(target_os = "macos")]
    {
        let app = window.app_handle();
        if window.label() == MAIN {
            app.set_activation_policy(tauri::ActivationPolicy::Accessory)?;
        }
        // macOS gives the keyboard back to the last app only when this whole app hides.
        app.hide()?;
    }
    Ok(())
}

pub fn on_event(window: &Window, event: &WindowEvent) {
    match event {
        WindowEvent::CloseRequested { api, .. } => {
            api.prevent_close();
            let _ = hide_window(window.clone());
        }
        WindowEvent::Focused(false) if window.label() != MAIN => {
            let _ = window.hide();
        }
        _ => {}
    }
}

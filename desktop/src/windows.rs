//! Windows are hidden and never closed: the main one runs the app.

use std::thread;
use std::time::Duration;
use tauri::{AppHandle, Error, Manager, Webview, WebviewWindow, Window, WindowEvent};

pub const MAIN: &str = "main";

fn find(app: &AppHandle, label: &str) -> tauri::Result<WebviewWindow> {
    app.get_webview_window(label).ok_or(Error::WindowNotFound)
}

/// The main window is made hidden, so that a launch at login never flashes it.
pub fn on_launch(app: &AppHandle, is_at_login: bool) -> tauri::Result<()> {
    if is_at_login {
        // On macOS this also leaves the Dock and gives up the keyboard.
        hide_window(find(app, MAIN)?.as_ref().window())
    } else {
        show_window(app.clone(), MAIN)
    }
}

#[tauri::command]
pub fn show_window(app: AppHandle, label: &str) -> tauri::Result<()> {
    let window = find(&app, label)?;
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
        // macOS gives the keyboard back to the last app only when this whole app hides,
        // which would take an open main window with it.
        if window.label() == MAIN || !find(app, MAIN)?.is_visible()? {
            app.hide()?;
        }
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

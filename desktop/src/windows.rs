//! Windows are hidden and never closed: the main one runs the app.

use std::thread;
use std::time::Duration;
use tauri::webview::NewWindowResponse;
use tauri::{
    AppHandle, Error, Manager, Webview, WebviewWindow, WebviewWindowBuilder, Window, WindowEvent,
    Wry,
};

pub const MAIN: &str = "main";
const POPOVER: &str = "popover";

fn find(app: &AppHandle, label: &str) -> tauri::Result<WebviewWindow> {
    app.get_webview_window(label).ok_or(Error::WindowNotFound)
}

fn configured<'a>(
    app: &'a AppHandle,
    label: &str,
) -> tauri::Result<WebviewWindowBuilder<'a, Wry, AppHandle>> {
    let mut all = app.config().app.windows.iter();
    let config = all.find(|window| window.label == label);
    WebviewWindowBuilder::from_config(app, config.ok_or(Error::WindowNotFound)?)
}

/// The main page opens the popover and draws in it, so the two share one store and one web process.
fn create_main(app: &AppHandle) -> tauri::Result<()> {
    let handle = app.clone();
    let _main = configured(app, MAIN)?
        .on_new_window(move |_, features| {
            configured(&handle, POPOVER)
                .and_then(|popover| popover.window_features(features).build())
                .map_or(NewWindowResponse::Deny, |window| {
                    NewWindowResponse::Create { window }
                })
        })
        .build()?;
    #[cfg(target_os = "linux")]
    _main.with_webview(|webview| {
        use webkit2gtk::{SettingsExt, WebViewExt};
        if let Some(settings) = webview.inner().settings() {
            settings.set_javascript_can_open_windows_automatically(true);
        }
    })?;
    Ok(())
}

/// The main window is made hidden, so that a launch at login never flashes it.
pub fn on_launch(app: &AppHandle, is_at_login: bool) -> tauri::Result<()> {
    create_main(app)?;
    if is_at_login {
        // On macOS this also leaves the Dock and gives up the keyboard.
        hide_window(app.clone(), MAIN)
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
    // Until it has been shown once, GTK gives it no size to centre by.
    if label == POPOVER && window.outer_size()?.height >= window.inner_size()?.height {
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
pub fn hide_window(app: AppHandle, label: &str) -> tauri::Result<()> {
    find(&app, label)?.hide()?;
    #[cfg(target_os = "macos")]
    {
        if label == MAIN {
            app.set_activation_policy(tauri::ActivationPolicy::Accessory)?;
        }
        // macOS gives the keyboard back to the last app only when this whole app hides,
        // which would take an open main window with it.
        if label == MAIN || !find(&app, MAIN)?.is_visible()? {
            app.hide()?;
        }
    }
    Ok(())
}

pub fn on_event(window: &Window, event: &WindowEvent) {
    match event {
        WindowEvent::CloseRequested { api, .. } => {
            api.prevent_close();
            let _ = hide_window(window.app_handle().clone(), window.label());
        }
        WindowEvent::Focused(false) if window.label() != MAIN => {
            let _ = window.hide();
        }
        _ => {}
    }
}

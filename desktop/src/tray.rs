//! Shows the title and rows that the app gives it, and reports which row was chosen.

use crate::windows::MAIN;
use serde::Deserialize;
use tauri::menu::{Menu, MenuItem, PredefinedMenuItem};
use tauri::tray::{TrayIcon, TrayIconBuilder};
use tauri::{AppHandle, Emitter, Manager, State, include_image};

#[derive(Deserialize)]
pub struct Row {
    /// Without one, the row only informs.
    id: Option<String>,
    text: String,
}

pub fn create(app: &AppHandle) -> tauri::Result<()> {
    let tray = TrayIconBuilder::new()
        .icon_templated(include_image!("icons/tray.png"))
        // Linux shows no icon until there is a menu.
        .menu(&Menu::new(app)?)
        .on_menu_event(|app, event| {
            let _ = app.emit_to(MAIN, "menu-row", event.id().as_ref());
        })
        .build(app)?;
    app.manage(tray);
    Ok(())
}

#[tauri::command]
pub fn set_tray_title(tray: State<TrayIcon>, title: &str) -> tauri::Result<()> {
    // Windows has no tray title.
    if cfg!(windows) {
        tray.set_tooltip(Some(title))
    } else {
        tray.set_title(Some(title))
    }
}

/// A null row is a separator.
#[tauri::command]
pub fn set_tray_menu(
    app: AppHandle,
    tray: State<TrayIcon>,
    rows: Vec<Option<Row>>,
) -> tauri::Result<()> {
    let menu = Menu::new(&app)?;
    for row in rows {
        let Some(Row { id, text }) = row else {
            menu.append(&PredefinedMenuItem::separator(&app)?)?;
            continue;
        };
        // A lone "&" would mark a mnemonic and vanish.
        let label = text.replace('&', "&&");
        let is_enabled = id.is_some();
        menu.append(&MenuItem::with_id(
            &app,
            id.unwrap_or_default(),
            label,
            is_enabled,
            None::<&str>,
        )?)?;
    }
    tray.set_menu(Some(menu))
}

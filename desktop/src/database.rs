//! One SQLite connection to each file, so that BEGIN and COMMIT from the app's queue mean what they say.

use rusqlite::backup::Backup;
use rusqlite::types::{Value as SqlValue, ValueRef};
use rusqlite::{Connection, params_from_iter};
use serde_json::{Map, Value};
use std::collections::HashMap;
use std::path::Path;
use std::sync::{Arc, Mutex};
use std::time::Duration;
use tauri::{AppHandle, Manager, State};

type Shared = Arc<Mutex<Connection>>;

/// Each has a lock of its own, so that checking a safety copy holds up no action.
#[derive(Default)]
pub struct Databases(Mutex<HashMap<String, Shared>>);

fn words(error: impl ToString) -> String {
    error.to_string()
}

impl Databases {
    fn with<T, E: ToString>(
        &self,
        name: &str,
        work: impl FnOnce(&mut Connection) -> Result<T, E>,
    ) -> Result<T, String> {
        let shared = self.0.lock().map_err(words)?.get(name).cloned();
        let shared = shared.ok_or("the database is not open")?;
        work(&mut *shared.lock().map_err(words)?).map_err(words)
    }
}

/// Opening again drops the last connection, and any transaction that a reloaded page left open.
#[tauri::command(async)]
pub fn sql_open(app: AppHandle, databases: State<Databases>, name: String) -> Result<(), String> {
    // Local, since Windows would sync the roaming folder to a server.
    let folder = app.path().app_local_data_dir().map_err(words)?;
    std::fs::create_dir_all(&folder).map_err(words)?;
    let file = Path::new(&name).file_name().ok_or("not a file name")?;
    let connection = Connection::open(folder.join(file)).map_err(words)?;
    let mut open = databases.0.lock().map_err(words)?;
    open.insert(name, Arc::new(Mutex::new(connection)));
    Ok(())
}

#[tauri::command(async)]
pub fn sql_close(databases: State<Databases>, name: String) -> Result<(), String> {
    databases.0.lock().map_err(words)?.remove(&name);
    Ok(())
}

#[tauri::command(async)]
pub fn sql_backup(databases: State<Databases>, from: String, to: String) -> Result<(), String> {
    databases.with(&from, |source| {
        databases.with(&to, |copy| {
            Backup::new(source, copy)?.run_to_completion(i32::MAX, Duration::ZERO, None)
        })
    })
}

#[tauri::command(async)]
pub fn sql_exec(
    databases: State<Databases>,
    name: String,
    statements: String,
) -> Result<(), String> {
    databases.with(&name, |connection| connection.execute_batch(&statements))
}

#[tauri::command(async)]
pub fn sql_query(
    databases: State<Databases>,
    name: String,
    statement: String,
    params: Vec<Value>,
) -> Result<Vec<Map<String, Value>>, String> {
    databases.with(&name, |connection| {
        let mut prepared = connection.prepare(&statement)?;
        let names: Vec<String> = prepared
            .column_names()
            .into_iter()
            .map(String::from)
            .collect();
        prepared
            .query_map(params_from_iter(params.into_iter().map(to_sql)), |row| {
                let cell = |(index, name): (usize, &String)| {
                    Ok((name.clone(), to_json(row.get_ref(index)?)))
                };
                names.iter().enumerate().map(cell).collect()
            })?
            .collect()
    })
}

fn to_sql(value: Value) -> SqlValue {
    match value {
        Value::String(text) => text.into(),
        Value::Number(number) => number
            .as_i64()
            .map_or_else(|| number.as_f64().into(), SqlValue::from),
        _ => SqlValue::Null,
    }
}

fn to_json(value: ValueRef) -> Value {
    match value {
        ValueRef::Integer(number) => number.into(),
        ValueRef::Real(number) => number.into(),
        ValueRef::Text(text) => String::from_utf8_lossy(text).into(),
        ValueRef::Null | ValueRef::Blob(_) => Value::Null,
    }
}

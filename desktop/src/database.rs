//! One SQLite connection, so that BEGIN and COMMIT from the app's queue mean what they say.

use rusqlite::types::{Value as SqlValue, ValueRef};
use rusqlite::{Connection, params_from_iter};
use serde_json::{Map, Value};
use std::error::Error;
use std::sync::Mutex;
use tauri::{AppHandle, Manager, State};

#[derive(Default)]
pub struct Database(Mutex<Option<Connection>>);

impl Database {
    fn with<T>(&self, work: impl FnOnce(&Connection) -> rusqlite::Result<T>) -> Result<T, String> {
        let connection = self.0.lock().map_err(|error| error.to_string())?;
        work(connection.as_ref().ok_or("the database is not open")?)
            .map_err(|error| error.to_string())
    }
}

fn connect(app: &AppHandle) -> Result<Connection, Box<dyn Error>> {
    // Local, since Windows would sync the roaming folder to a server.
    let folder = app.path().app_local_data_dir()?;
    std::fs::create_dir_all(&folder)?;
    Ok(Connection::open(folder.join("tasks.db"))?)
}

/// Opening again drops the last connection, and any transaction that a reloaded page left open.
#[tauri::command(async)]
pub fn sql_open(app: AppHandle, database: State<Database>) -> Result<(), String> {
    let connection = connect(&app).map_err(|error| error.to_string())?;
    *database.0.lock().map_err(|error| error.to_string())? = Some(connection);
    Ok(())
}

#[tauri::command(async)]
pub fn sql_exec(database: State<Database>, statements: String) -> Result<(), String> {
    database.with(|connection| connection.execute_batch(&statements))
}

#[tauri::command(async)]
pub fn sql_query(
    database: State<Database>,
    statement: String,
    params: Vec<Value>,
) -> Result<Vec<Map<String, Value>>, String> {
    database.with(|connection| {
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

import type { ImportKind } from '@film-crew/domain/imports/import-schemas'

/**
 * Headers that probably mean a column, in other programs' exports and in Spanish, likeliest first.
 * They are only proposed: a screen shows them as matched, and the command names them in its refusal.
 */
export const HEADER_GUESSES: Record<ImportKind, Record<string, string>> = {
  people: {
    email: 'correo, correo electrónico, mail, work email, dirección de correo',
    name: 'nombre completo, nombre y apellidos, nombre, display name, employee, crew member, trabajador, empleado',
    first_name: 'given name, forename, nombre de pila',
    last_name:
      'surname, family name, apellidos, apellido, primer apellido, apellido 1',
    second_last_name: 'segundo apellido, apellido 2',
    permissions: 'permisos, access',
    password: 'contraseña, clave',
    department: 'dept, departamento, equipo',
    payroll_number:
      'employee number, employee no, employee id, número de empleado, nº empleado, dni, nif, nie, dni/nie, id number',
  },
  shoots: {
    name: 'nombre, rodaje, proyecto, producción, project, production, title, título',
    standard_day_hours: 'jornada, horas de jornada, jornada (h), day length',
    min_turnaround_hours: 'descanso, descanso mínimo, descanso (h), rest',
    active: 'activo, abierto, open',
    subprojects: 'subproyectos, unidades, units',
  },
  vehicles: {
    plate: 'matrícula, placa, registration, registration number, reg',
    model: 'modelo, marca y modelo, make and model, vehicle, vehículo',
    type: 'tipo, vehicle type',
    code: 'código, etiqueta, asset tag',
    odometer_km: 'kilómetros, kilometraje, kms, cuentakilómetros',
    inspection: 'itv, próxima itv, caducidad itv, mot',
    insurance: 'seguro, vencimiento seguro, caducidad seguro',
    transport_card: 'tarjeta de transporte, tarjeta transporte',
    vin: 'bastidor, número de bastidor, chassis',
    first_registration:
      'matriculación, fecha de matriculación, primera matriculación',
    fuel: 'combustible, fuel type',
    seats: 'plazas',
    max_mass_kg: 'mma, mma (kg)',
    payload_kg: 'carga útil, carga útil (kg)',
    height_cm: 'altura (cm), altura, alto',
    assistance_phone: 'asistencia, teléfono de asistencia',
    notes: 'notas, observaciones, comments',
  },
  items: {
    code: 'asset tag, código, asset id, item code, referencia, etiqueta, sku, tag',
    name: 'asset name, item name, nombre, artículo, item, description, descripción, model name, model',
    legacy_code: 'barcode, old code, código de barras, código antiguo, ean',
    serial: 'número de serie, nº de serie, nº serie, serie, s/n',
    category: 'categoría, familia',
    holder: 'assigned to, asignado a',
    shoot: 'rodaje, proyecto, project',
    subproject: 'subproyecto',
    parent: 'box, caja, contenedor',
    length_cm: 'largo (cm), largo',
    width_cm: 'ancho (cm), ancho',
    height_cm: 'alto (cm), alto, altura',
    weight_kg: 'peso (kg), peso',
  },
}

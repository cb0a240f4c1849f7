export type Script = 'latin' | 'naskh' | 'nastaliq';

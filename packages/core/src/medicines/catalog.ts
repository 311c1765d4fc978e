import type { MedicationClass } from '../entries';

/**
 * Complete product and generic names by ICHD-3 overuse class, one group of equivalent names per row. No clinician has
 * reviewed this table. Bare family names whose variants differ in class are deliberately absent: EVE, Loxonin,
 * Bufferin, Excedrin, Tylenol, Nurofen, Panadol and Dolormin.
 */
export const MEDICINE_NAMES: Record<MedicationClass, readonly (readonly string[])[]> = {
  painkiller: [
    ['Ibuprofen', 'Ibuprofene', 'Advil', 'Motrin', 'Dolormin Extra', 'Dolormin Migräne'],
    ['イブプロフェン', 'イブメルト', 'ブルフェン'],
    ['Paracetamol', 'Paracetamolo', 'Acetaminophen', 'Tylenol Extra Strength', 'ben-u-ron'],
    ['アセトアミノフェン', 'カロナール', 'タイレノールA', 'バファリンルナJ'],
    ['Aspirin', 'Aspro Clear', 'アスピリン', 'バファリンA'],
    ['Naproxen', 'Naproxen sodium', 'Aleve', 'Dolormin für Frauen', 'ナプロキセン'],
    ['Loxoprofen', 'Loxonin S', 'ロキソプロフェン', 'ロキソニンS', 'ロキソニンSプラス', 'バファリンEX'],
    ['Diclofenac', 'ジクロフェナク'],
    ['Nuromol', 'Tylenol PM', 'Excedrin PM'],
  ],
  triptan: [
    ['Sumatriptan', 'Imitrex', 'Imigran', 'スマトリプタン', 'イミグラン'],
    ['Rizatriptan', 'Maxalt', 'リザトリプタン', 'マクサルト'],
    ['Zolmitriptan', 'Zomig', 'AscoTop', 'ゾルミトリプタン', 'ゾーミッグ'],
    ['Eletriptan', 'Relpax', 'エレトリプタン', 'レルパックス'],
    ['Naratriptan', 'Amerge', 'Naramig', 'Formigran', 'ナラトリプタン', 'アマージ'],
    ['Almotriptan', 'Axert', 'Dolortriptan', 'Almogran'],
    ['Frovatriptan', 'Frova', 'Migard', 'Allegro'],
  ],
  combination: [
    ['Excedrin Migraine', 'Excedrin Extra Strength', 'Excedrin Tension Headache', 'Fioricet'],
    ['Paracetamol + caffeine', 'Anadin Extra', 'Panadol Extra'],
    ['Thomapyrin Classic', 'Thomapyrin Intensiv', 'Thomapyrin Tension Duo'],
    ['EVE A', 'イブA錠', 'イブA錠EX', 'イブクイック頭痛薬', 'イブクイック頭痛薬DX'],
    ['Loxonin S Premium', 'ロキソニンSプレミアム', 'Bufferin Premium', 'バファリンプレミアム', 'バファリンルナi'],
    ['Paracetamol + codeine', 'Co-codamol', 'Tylenol with Codeine', 'Migraleve Pink', 'Migraleve Yellow'],
    ['Nurofen Plus', 'Vicodin', 'Percocet', 'Ultracet'],
  ],
  opioid: [
    ['Codeine', 'コデイン'],
    ['Tramadol', 'Ultram', 'Tramal', 'トラマドール'],
    ['Oxycodone', 'OxyContin', 'オキシコドン'],
    ['Morphine', 'モルヒネ'],
  ],
  ergot: [
    ['Ergotamine', 'Ergomar', 'Cafergot', 'Migergot', 'エルゴタミン', 'クリアミン'],
    ['Dihydroergotamine', 'Migranal', 'Trudhesa', 'ジヒドロエルゴタミン'],
  ],
  other: [
    ['Rimegepant', 'Nurtec ODT', 'リメゲパント'],
    ['Ubrogepant', 'Ubrelvy'],
    ['Zavegepant', 'Zavzpret'],
    ['Atogepant', 'Qulipta'],
    ['Lasmiditan', 'Reyvow', 'ラスミジタン', 'レイボー'],
    ['Propranolol', 'プロプラノロール'],
    ['Topiramate', 'トピラマート'],
    ['Amitriptyline', 'アミトリプチリン'],
    ['Erenumab', 'エレヌマブ'],
    ['Metoclopramide', 'メトクロプラミド'],
    ['Domperidone', 'ドンペリドン'],
    ['Goreisan', '五苓散'],
  ],
};

# Names from Unicode CLDR, committed so that the pack does not depend on the Node version.
AD: { tr: 'Andorra', en: 'Andorra' }
AE: { tr: 'Birleşik Arap Emirlikleri', en: 'United Arab Emirates' }
AF: { tr: 'Afganistan', en: 'Afghanistan' }
AG: { tr: 'Antigua ve Barbuda', en: 'Antigua & Barbuda' }
AI: { tr: 'Anguilla', en: 'Anguilla' }
AL: { tr: 'Arnavutluk', en: 'Albania' }
AM: { tr: 'Ermenistan', en: 'Armenia' }
AO: { tr: 'Angola', en: 'Angola' }
AQ: { tr: 'Antarktika', en: 'Antarctica' }
AR: { tr: 'Arjantin', en: 'Argentina' }
AS: { tr: 'Amerikan Samoası', en: 'American Samoa' }
AT: { tr: 'Avusturya', en: 'Austria' }
AU: { tr: 'Avustralya', en: 'Australia' }
AW: { tr: 'Aruba', en: 'Aruba' }
AX: { tr: 'Åland Adaları', en: 'Åland Islands' }
AZ: { tr: 'Azerbaycan', en: 'Azerbaijan' }
BA: { tr: 'Bosna-Hersek', en: 'Bosnia & Herzegovina' }
BB: { tr: 'Barbados', en: 'Barbados' }
BD: { tr: 'Bangladeş', en: 'Bangladesh' }
BE: { tr: 'Belçika', en: 'Belgium' }
BF: { tr: 'Burkina Faso', en: 'Burkina Faso' }
BG: { tr: 'Bulgaristan', en: 'Bulgaria' }
BH: { tr: 'Bahreyn', en: 'Bahrain' }
BI: { tr: 'Burundi', en: 'Burundi' }
BJ: { tr: 'Benin', en: 'Benin' }
BL: { tr: 'Saint Barthelemy', en: 'St. Barthélemy' }
BM: { tr: 'Bermuda', en: 'Bermuda' }
BN: { tr: 'Brunei', en: 'Brunei' }
BO: { tr: 'Bolivya', en: 'Bolivia' }
BQ: { tr: 'Karayip Hollandası', en: 'Caribbean Netherlands' }
BR: { tr: 'Brezilya', en: 'Brazil' }
BS: { tr: 'Bahamalar', en: 'Bahamas' }
BT: { tr: 'Butan', en: 'Bhutan' }
BW: { tr: 'Botsvana', en: 'Botswana' }
BY: { tr: 'Belarus', en: 'Belarus' }
BZ: { tr: 'Belize', en: 'Belize' }
CA: { tr: 'Kanada', en: 'Canada' }
CC: { tr: 'Cocos (Keeling) Adaları', en: 'Cocos (Keeling) Islands' }
CD: { tr: 'Kongo - Kinşasa', en: 'Congo - Kinshasa' }
CF: { tr: 'Orta Afrika Cumhuriyeti', en: 'Central African Republic' }
CG: { tr: 'Kongo - Brazavil', en: 'Congo - Brazzaville' }
CH: { tr: 'İsviçre', en: 'Switzerland' }
CI: { tr: 'Côte d’Ivoire', en: 'Côte d’Ivoire' }
CK: { tr: 'Cook Adaları', en: 'Cook Islands' }
CL: { tr: 'Şili', en: 'Chile' }
CM: { tr: 'Kamerun', en: 'Cameroon' }
CN: { tr: 'Çin', en: 'China' }
CO: { tr: 'Kolombiya', en: 'Colombia' }
CR: { tr: 'Kosta Rika', en: 'Costa Rica' }
CU: { tr: 'Küba', en: 'Cuba' }
CV: { tr: 'Cabo Verde', en: 'Cape Verde' }
CW: { tr: 'Curaçao', en: 'Curaçao' }
CX: { tr: 'Christmas Adası', en: 'Christmas Island' }
CY: { tr: 'Kıbrıs', en: 'Cyprus' }
CZ: { tr: 'Çekya', en: 'Czechia' }
DE: { tr: 'Almanya', en: 'Germany' }
DJ: { tr: 'Cibuti', en: 'Djibouti' }
DK: { tr: 'Danimarka', en: 'Denmark' }
DM: { tr: 'Dominika', en: 'Dominica' }
DO: { tr: 'Dominik Cumhuriyeti', en: 'Dominican Republic' }
DZ: { tr: 'Cezayir', en: 'Algeria' }
EC: { tr: 'Ekvador', en: 'Ecuador' }
EE: { tr: 'Estonya', en: 'Estonia' }
EG: { tr: 'Mısır', en: 'Egypt' }
EH: { tr: 'Batı Sahra', en: 'Western Sahara' }
ER: { tr: 'Eritre', en: 'Eritrea' }
ES: { tr: 'İspanya', en: 'Spain' }
ET: { tr: 'Etiyopya', en: 'Ethiopia' }
FI: { tr: 'Finlandiya', en: 'Finland' }
FJ: { tr: 'Fiji', en: 'Fiji' }
FK: { tr: 'Falkland Adaları', en: 'Falkland Islands' }
FM: { tr: 'Mikronezya', en: 'Micronesia' }
FO: { tr: 'Faroe Adaları', en: 'Faroe Islands' }
FR: { tr: 'Fransa', en: 'France' }
GA: { tr: 'Gabon', en: 'Gabon' }
GB: { tr: 'Birleşik Krallık', en: 'United Kingdom' }
GD: { tr: 'Grenada', en: 'Grenada' }
GE: { tr: 'Gürcistan', en: 'Georgia' }
GF: { tr: 'Fransız Guyanası', en: 'French Guiana' }
GG: { tr: 'Guernsey', en: 'Guernsey' }
GH: { tr: 'Gana', en: 'Ghana' }
GI: { tr: 'Cebelitarık', en: 'Gibraltar' }
GL: { tr: 'Grönland', en: 'Greenland' }
GM: { tr: 'Gambiya', en: 'Gambia' }
GN: { tr: 'Gine', en: 'Guinea' }
GP: { tr: 'Guadeloupe', en: 'Guadeloupe' }
GQ: { tr: 'Ekvator Ginesi', en: 'Equatorial Guinea' }
GR: { tr: 'Yunanistan', en: 'Greece' }
GS: { tr: 'Güney Georgia ve Güney Sandwich Adaları', en: 'South Georgia & South Sandwich Islands' }
GT: { tr: 'Guatemala', en: 'Guatemala' }
GU: { tr: 'Guam', en: 'Guam' }
GW: { tr: 'Gine-Bissau', en: 'Guinea-Bissau' }
GY: { tr: 'Guyana', en: 'Guyana' }
HK: { tr: 'Hong Kong', en: 'Hong Kong' }
HN: { tr: 'Honduras', en: 'Honduras' }
HR: { tr: 'Hırvatistan', en: 'Croatia' }
HT: { tr: 'Haiti', en: 'Haiti' }
HU: { tr: 'Macaristan', en: 'Hungary' }
ID: { tr: 'Endonezya', en: 'Indonesia' }
IE: { tr: 'İrlanda', en: 'Ireland' }
IL: { tr: 'İsrail', en: 'Israel' }
IM: { tr: 'Man Adası', en: 'Isle of Man' }
IN: { tr: 'Hindistan', en: 'India' }
IQ: { tr: 'Irak', en: 'Iraq' }
IR: { tr: 'İran', en: 'Iran' }
IS: { tr: 'İzlanda', en: 'Iceland' }
IT: { tr: 'İtalya', en: 'Italy' }
JE: { tr: 'Jersey', en: 'Jersey' }
JM: { tr: 'Jamaika', en: 'Jamaica' }
JO: { tr: 'Ürdün', en: 'Jordan' }
JP: { tr: 'Japonya', en: 'Japan' }
KE: { tr: 'Kenya', en: 'Kenya' }
KG: { tr: 'Kırgızistan', en: 'Kyrgyzstan' }
KH: { tr: 'Kamboçya', en: 'Cambodia' }
KI: { tr: 'Kiribati', en: 'Kiribati' }
KM: { tr: 'Komorlar', en: 'Comoros' }
KN: { tr: 'Saint Kitts ve Nevis', en: 'St. Kitts & Nevis' }
KP: { tr: 'Kuzey Kore', en: 'North Korea' }
KR: { tr: 'Güney Kore', en: 'South Korea' }
KW: { tr: 'Kuveyt', en: 'Kuwait' }
KY: { tr: 'Cayman Adaları', en: 'Cayman Islands' }
KZ: { tr: 'Kazakistan', en: 'Kazakhstan' }
LA: { tr: 'Laos', en: 'Laos' }
LB: { tr: 'Lübnan', en: 'Lebanon' }
LC: { tr: 'Saint Lucia', en: 'St. Lucia' }
LI: { tr: 'Liechtenstein', en: 'Liechtenstein' }
LK: { tr: 'Sri Lanka', en: 'Sri Lanka' }
LR: { tr: 'Liberya', en: 'Liberia' }
LS: { tr: 'Lesotho', en: 'Lesotho' }
LT: { tr: 'Litvanya', en: 'Lithuania' }
LU: { tr: 'Lüksemburg', en: 'Luxembourg' }
LV: { tr: 'Letonya', en: 'Latvia' }
LY: { tr: 'Libya', en: 'Libya' }
MA: { tr: 'Fas', en: 'Morocco' }
MC: { tr: 'Monako', en: 'Monaco' }
MD: { tr: 'Moldova', en: 'Moldova' }
ME: { tr: 'Karadağ', en: 'Montenegro' }
MF: { tr: 'Saint Martin', en: 'St. Martin' }
MG: { tr: 'Madagaskar', en: 'Madagascar' }
MH: { tr: 'Marshall Adaları', en: 'Marshall Islands' }
MK: { tr: 'Kuzey Makedonya', en: 'North Macedonia' }
ML: { tr: 'Mali', en: 'Mali' }
MM: { tr: 'Myanmar', en: 'Myanmar' }
MN: { tr: 'Moğolistan', en: 'Mongolia' }
MO: { tr: 'Makao', en: 'Macao' }
MP: { tr: 'Kuzey Mariana Adaları', en: 'Northern Mariana Islands' }
MQ: { tr: 'Martinik', en: 'Martinique' }
MR: { tr: 'Moritanya', en: 'Mauritania' }
MS: { tr: 'Montserrat', en: 'Montserrat' }
MT: { tr: 'Malta', en: 'Malta' }
MU: { tr: 'Mauritius', en: 'Mauritius' }
MV: { tr: 'Maldivler', en: 'Maldives' }
MW: { tr: 'Malavi', en: 'Malawi' }
MX: { tr: 'Meksika', en: 'Mexico' }
MY: { tr: 'Malezya', en: 'Malaysia' }
MZ: { tr: 'Mozambik', en: 'Mozambique' }
NA: { tr: 'Namibya', en: 'Namibia' }
NC: { tr: 'Yeni Kaledonya', en: 'New Caledonia' }
NE: { tr: 'Nijer', en: 'Niger' }
NF: { tr: 'Norfolk Adası', en: 'Norfolk Island' }
NG: { tr: 'Nijerya', en: 'Nigeria' }
NI: { tr: 'Nikaragua', en: 'Nicaragua' }
NL: { tr: 'Hollanda', en: 'Netherlands' }
NO: { tr: 'Norveç', en: 'Norway' }
NP: { tr: 'Nepal', en: 'Nepal' }
NR: { tr: 'Nauru', en: 'Nauru' }
NU: { tr: 'Niue', en: 'Niue' }
NZ: { tr: 'Yeni Zelanda', en: 'New Zealand' }
OM: { tr: 'Umman', en: 'Oman' }
PA: { tr: 'Panama', en: 'Panama' }
PE: { tr: 'Peru', en: 'Peru' }
PF: { tr: 'Fransız Polinezyası', en: 'French Polynesia' }
PG: { tr: 'Papua Yeni Gine', en: 'Papua New Guinea' }
PH: { tr: 'Filipinler', en: 'Philippines' }
PK: { tr: 'Pakistan', en: 'Pakistan' }
PL: { tr: 'Polonya', en: 'Poland' }
PM: { tr: 'Saint Pierre ve Miquelon', en: 'St. Pierre & Miquelon' }
PN: { tr: 'Pitcairn Adaları', en: 'Pitcairn Islands' }
PR: { tr: 'Porto Riko', en: 'Puerto Rico' }
PS: { tr: 'Filistin', en: 'Palestine' }
PT: { tr: 'Portekiz', en: 'Portugal' }
PW: { tr: 'Palau', en: 'Palau' }
PY: { tr: 'Paraguay', en: 'Paraguay' }
QA: { tr: 'Katar', en: 'Qatar' }
RE: { tr: 'Reunion', en: 'Réunion' }
RO: { tr: 'Romanya', en: 'Romania' }
RS: { tr: 'Sırbistan', en: 'Serbia' }
RU: { tr: 'Rusya', en: 'Russia' }
RW: { tr: 'Ruanda', en: 'Rwanda' }
SA: { tr: 'Suudi Arabistan', en: 'Saudi Arabia' }
SB: { tr: 'Solomon Adaları', en: 'Solomon Islands' }
SC: { tr: 'Seyşeller', en: 'Seychelles' }
SD: { tr: 'Sudan', en: 'Sudan' }
SE: { tr: 'İsveç', en: 'Sweden' }
SG: { tr: 'Singapur', en: 'Singapore' }
SH: { tr: 'Saint Helena', en: 'St. Helena' }
SI: { tr: 'Slovenya', en: 'Slovenia' }
SJ: { tr: 'Svalbard ve Jan Mayen', en: 'Svalbard & Jan Mayen' }
SK: { tr: 'Slovakya', en: 'Slovakia' }
SL: { tr: 'Sierra Leone', en: 'Sierra Leone' }
SM: { tr: 'San Marino', en: 'San Marino' }
SN: { tr: 'Senegal', en: 'Senegal' }
SO: { tr: 'Somali', en: 'Somalia' }
SR: { tr: 'Surinam', en: 'Suriname' }
SS: { tr: 'Güney Sudan', en: 'South Sudan' }
ST: { tr: 'Sao Tome ve Principe', en: 'São Tomé & Príncipe' }
SV: { tr: 'El Salvador', en: 'El Salvador' }
SX: { tr: 'Sint Maarten', en: 'Sint Maarten' }
SY: { tr: 'Suriye', en: 'Syria' }
SZ: { tr: 'Esvatini', en: 'Eswatini' }
TC: { tr: 'Turks ve Caicos Adaları', en: 'Turks & Caicos Islands' }
TD: { tr: 'Çad', en: 'Chad' }
TF: { tr: 'Fransız Güney Toprakları', en: 'French Southern Territories' }
TG: { tr: 'Togo', en: 'Togo' }
TH: { tr: 'Tayland', en: 'Thailand' }
TJ: { tr: 'Tacikistan', en: 'Tajikistan' }
TK: { tr: 'Tokelau', en: 'Tokelau' }
TL: { tr: 'Timor-Leste', en: 'Timor-Leste' }
TM: { tr: 'Türkmenistan', en: 'Turkmenistan' }
TN: { tr: 'Tunus', en: 'Tunisia' }
TO: { tr: 'Tonga', en: 'Tonga' }
TR: { tr: 'Türkiye', en: 'Türkiye' }
TT: { tr: 'Trinidad ve Tobago', en: 'Trinidad & Tobago' }
TV: { tr: 'Tuvalu', en: 'Tuvalu' }
TW: { tr: 'Tayvan', en: 'Taiwan' }
TZ: { tr: 'Tanzanya', en: 'Tanzania' }
UA: { tr: 'Ukrayna', en: 'Ukraine' }
UG: { tr: 'Uganda', en: 'Uganda' }
US: { tr: 'Amerika Birleşik Devletleri', en: 'United States' }
UY: { tr: 'Uruguay', en: 'Uruguay' }
UZ: { tr: 'Özbekistan', en: 'Uzbekistan' }
VA: { tr: 'Vatikan', en: 'Vatican City' }
VC: { tr: 'Saint Vincent ve Grenadinler', en: 'St. Vincent & Grenadines' }
VE: { tr: 'Venezuela', en: 'Venezuela' }
VG: { tr: 'Britanya Virjin Adaları', en: 'British Virgin Islands' }
VI: { tr: 'ABD Virjin Adaları', en: 'U.S. Virgin Islands' }
VN: { tr: 'Vietnam', en: 'Vietnam' }
VU: { tr: 'Vanuatu', en: 'Vanuatu' }
WF: { tr: 'Wallis ve Futuna', en: 'Wallis & Futuna' }
WS: { tr: 'Samoa', en: 'Samoa' }
XK: { tr: 'Kosova', en: 'Kosovo' }
YE: { tr: 'Yemen', en: 'Yemen' }
YT: { tr: 'Mayotte', en: 'Mayotte' }
ZA: { tr: 'Güney Afrika', en: 'South Africa' }
ZM: { tr: 'Zambiya', en: 'Zambia' }
ZW: { tr: 'Zimbabve', en: 'Zimbabwe' }

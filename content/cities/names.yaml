# Keys are the country code and the GeoNames name; of namesakes, the most populous is meant.
# A city listed here is in the pack whatever its population.

# Aliases in Türkiye: everyday names, and the urban districts that GeoNames has no point for.
TR/Adana: { aliases: [Çukurova] }
TR/Afyonkarahisar: { aliases: [Afyon] }
TR/Ankara: { aliases: [Altındağ, Keçiören, Sincan, Yenimahalle] }
TR/Antakya: { aliases: [Defne] }
TR/Aydın: { aliases: [Efeler] }
TR/Balıkesir: { aliases: [Altıeylül, Karesi] }
TR/Erzurum: { aliases: [Aziziye] }
TR/Gaziantep: { aliases: [Antep] }
TR/Istanbul:
  aliases:
    - Avcılar
    - Bakırköy
    - Bayrampaşa
    - Beşiktaş
    - Beykoz
    - Beyoğlu
    - Eyüpsultan
    - Fatih
    - Gaziosmanpaşa
    - Güngören
    - Kadıköy
    - Kağıthane
    - Kartal
    - Küçükçekmece
    - Sarıyer
    - Tuzla
TR/İzmir: { aliases: [Balçova, Çiğli, Güzelbahçe, Konak, Narlıdere] }
TR/İzmit: { aliases: [Başiskele, Kartepe] }
TR/Kahramanmaraş: { aliases: [Maraş, Dulkadiroğlu, Onikişubat] }
TR/Kazan: { turkishName: Kahramankazan }
TR/Manisa: { aliases: [Şehzadeler, Yunusemre] }
TR/Mardin: { aliases: [Artuklu] }
TR/Mersin: { aliases: [İçel, Akdeniz, Toroslar] }
TR/Samsun: { aliases: [Atakum, Canik] }
TR/Şanlıurfa: { aliases: [Urfa, Eyyübiye, Haliliye] }
TR/Tekirdağ: { aliases: [Süleymanpaşa] }
TR/Trabzon: { aliases: [Ortahisar] }
TR/Van: { aliases: [İpekyolu, Tuşba] }

AE/Abu Dhabi: { turkishName: Abu Dabi }
AF/Kabul: { turkishName: Kâbil }
AL/Tirana: { turkishName: Tiran }
AM/Yerevan: { turkishName: Erivan }
AT/Vienna: { turkishName: Viyana, aliases: [Wien] }
AU/Sydney: { turkishName: Sidney }
AZ/Baku: { turkishName: Bakü }
AZ/Ganja: { turkishName: Gence }
BA/Sarajevo: { turkishName: Saraybosna }
BD/Dhaka: { turkishName: Dakka }
BE/Antwerpen: { turkishName: Anvers, aliases: [Antwerp] }
BE/Brussels: { turkishName: Brüksel, aliases: [Bruxelles, Brussel] }
BE/Gent: { aliases: [Ghent] }
BG/Kardzhali: { turkishName: Kırcaali }
BG/Plovdiv: { turkishName: Filibe }
BG/Shumen: { turkishName: Şumnu }
BG/Sofia: { turkishName: Sofya }
CH/Genève: { turkishName: Cenevre, aliases: [Geneva, Genf] }
CH/Zürich: { turkishName: Zürih }
CN/Beijing: { turkishName: Pekin }
CN/Shanghai: { turkishName: Şanghay }
CN/Ürümqi: { turkishName: Urumçi }
CY/Famagusta: { turkishName: Gazimağusa, aliases: [Mağusa] }
CY/Kyrenia: { turkishName: Girne }
CY/Larnaca: { turkishName: Larnaka }
CY/Léfka: { turkishName: Lefke }
CY/Mórfou: { turkishName: Güzelyurt }
CY/Nicosia: { turkishName: Lefkoşa }
CZ/Prague: { turkishName: Prag, aliases: [Praha] }
DE/Hannover: { aliases: [Hanover] }
DE/Köln: { aliases: [Cologne, Koeln] }
DE/Munich: { turkishName: Münih, aliases: [München, Muenchen] }
DE/Nürnberg: { aliases: [Nuremberg, Nuernberg] }
DE/Düsseldorf: { aliases: [Duesseldorf] }
DK/Copenhagen: { turkishName: Kopenhag, aliases: [København] }
DZ/Algiers: { turkishName: Cezayir }
EG/Alexandria: { turkishName: İskenderiye }
EG/Cairo: { turkishName: Kahire }
ES/Barcelona: { turkishName: Barselona }
FR/Marseille: { turkishName: Marsilya }
FR/Strasbourg: { turkishName: Strazburg }
GB/London: { turkishName: Londra }
GE/Batumi: { turkishName: Batum }
GE/Tbilisi: { turkishName: Tiflis }
GR/Athens: { turkishName: Atina }
GR/Komotiní: { turkishName: Gümülcine }
GR/Thessaloníki: { turkishName: Selanik }
GR/Xánthi: { turkishName: İskeçe }
HU/Budapest: { turkishName: Budapeşte }
ID/Jakarta: { turkishName: Cakarta }
IL/Jerusalem: { turkishName: Kudüs }
IN/New Delhi: { turkishName: Yeni Delhi }
IQ/Baghdad: { turkishName: Bağdat }
IQ/Basrah: { turkishName: Basra }
IQ/Karbala: { turkishName: Kerbela }
IQ/Kirkuk: { turkishName: Kerkük }
IQ/Mosul: { turkishName: Musul }
IQ/Najaf: { turkishName: Necef }
IR/Isfahan: { turkishName: İsfahan }
IR/Mashhad: { turkishName: Meşhed }
IR/Tabriz: { turkishName: Tebriz }
IR/Tehran: { turkishName: Tahran }
IT/Milan: { turkishName: Milano }
IT/Naples: { turkishName: Napoli }
IT/Rome: { turkishName: Roma }
KG/Bishkek: { turkishName: Bişkek }
KR/Seoul: { turkishName: Seul }
KW/Kuwait City: { turkishName: Kuveyt }
KZ/Almaty: { turkishName: Almatı }
LB/Beirut: { turkishName: Beyrut }
LU/Luxembourg: { turkishName: Lüksemburg }
LY/Tripoli: { turkishName: Trablus }
MA/Casablanca: { turkishName: Kazablanka }
MD/Chisinau: { turkishName: Kişinev }
MK/Bitola: { turkishName: Manastır }
MK/Skopje: { turkishName: Üsküp }
MK/Tetovo: { turkishName: Kalkandelen }
NL/The Hague: { turkishName: Lahey, aliases: [Den Haag] }
NO/Tromsø: { aliases: [Tromso] }
OM/Muscat: { turkishName: Maskat }
PK/Islamabad: { turkishName: İslamabad }
PK/Karachi: { turkishName: Karaçi }
PK/Lahore: { turkishName: Lahor }
PL/Warsaw: { turkishName: Varşova, aliases: [Warszawa] }
PS/East Jerusalem: { turkishName: Kudüs }
PS/Gaza: { turkishName: Gazze }
PS/Hebron: { turkishName: El Halil }
PT/Lisbon: { turkishName: Lizbon, aliases: [Lisboa] }
RO/Bucharest: { turkishName: Bükreş }
RO/Constanţa: { turkishName: Köstence }
RS/Belgrade: { turkishName: Belgrad, aliases: [Beograd] }
RU/Moscow: { turkishName: Moskova }
SA/Jeddah: { turkishName: Cidde }
SA/Mecca: { turkishName: Mekke, aliases: [Makkah] }
SA/Medina: { turkishName: Medine, aliases: [Madinah] }
SA/Riyadh: { turkishName: Riyad }
SA/Ta’if: { turkishName: Taif }
SD/Khartoum: { turkishName: Hartum }
SG/Singapore: { turkishName: Singapur }
SO/Mogadishu: { turkishName: Mogadişu }
SY/Aleppo: { turkishName: Halep }
SY/Damascus: { turkishName: Şam }
SY/Homs: { turkishName: Humus }
SY/Latakia: { turkishName: Lazkiye }
TJ/Dushanbe: { turkishName: Duşanbe }
TM/Ashgabat: { turkishName: Aşkabat }
TN/Tunis: { turkishName: Tunus }
UA/Kyiv: { turkishName: Kiev }
US/New York City: { turkishName: New York, aliases: [New York] }
US/Chicago: { turkishName: Şikago }
UZ/Bukhara: { turkishName: Buhara }
UZ/Samarkand: { turkishName: Semerkant }
UZ/Tashkent: { turkishName: Taşkent }
XK/Pristina: { turkishName: Priştine }
YE/Sanaa: { turkishName: Sana }

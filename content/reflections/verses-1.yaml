- id: verse-16-90
  kind: verse
  verses: '16:90'
  act:
    type: read
    ref: '16:90-91'

- id: verse-21-107
  kind: verse
  verses: '21:107'
  act:
    type: zikir
    ref: salavat
    count: 33

- id: verse-4-58
  kind: verse
  verses: '4:58'
  act:
    type: read
    ref: '4:58'

- id: verse-2-263
  kind: verse
  verses: '2:263'
  act:
    type: read
    ref: '2:261-265'

- id: verse-49-12
  kind: verse
  verses: '49:12'
  act:
    type: zikir
    ref: istigfar
    count: 33

- id: verse-7-56
  kind: verse
  verses: '7:56'
  act:
    type: zikir
    ref: rabbigfir-verham
    count: 7

- id: verse-17-35
  kind: verse
  verses: '17:35'
  act:
    type: read
    ref: '83:1-6'

- id: verse-46-19
  kind: verse
  verses: '46:19'
  act:
    type: zikir
    ref: subhanallah
    count: 33

- id: verse-14-42
  kind: verse
  verses: '14:42'
  act:
    type: zikir
    ref: hasbunallah
    count: 33

- id: verse-30-21
  kind: verse
  verses: '30:21'
  act:
    type: zikir
    ref: rabbena-heb-lena
    count: 3

- id: verse-5-8
  kind: verse
  verses: '5:8'
  act:
    type: read
    ref: '5:8-10'

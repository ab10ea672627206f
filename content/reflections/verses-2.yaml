- id: verse-39-53
  kind: verse
  verses: '39:53'
  act:
    type: zikir
    ref: seyyidul-istigfar
    count: 1

- id: verse-93-9
  kind: verse
  verses: '93:9'
  act:
    type: read
    ref: '93:1-11'

- id: verse-41-34
  kind: verse
  verses: '41:34'
  act:
    type: read
    ref: '41:34-36'

- id: verse-21-47
  kind: verse
  verses: '21:47'
  act:
    type: zikir
    ref: subhanallahi-ve-bihamdihi
    count: 100

- id: verse-49-10
  kind: verse
  verses: '49:10'
  act:
    type: zikir
    ref: kardeslerimiz-icin
    count: 3

- id: verse-2-188
  kind: verse
  verses: '2:188'
  act:
    type: zikir
    ref: helal-rizik
    count: 7

- id: verse-25-63
  kind: verse
  verses: '25:63'
  act:
    type: read
    ref: '25:63-76'

- id: verse-4-40
  kind: verse
  verses: '4:40'
  act:
    type: zikir
    ref: elhamdulillah
    count: 33

- id: verse-17-36
  kind: verse
  verses: '17:36'
  act:
    type: read
    ref: '17:36-39'

- id: verse-9-128
  kind: verse
  verses: '9:128'
  act:
    type: zikir
    ref: salavat
    count: 100

- id: verse-4-135
  kind: verse
  verses: '4:135'
  act:
    type: read
    ref: '4:135'

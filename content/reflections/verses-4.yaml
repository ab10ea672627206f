- id: verse-17-26
  kind: verse
  verses: '17:26'
  act:
    type: read
    ref: '107:1-7'

- id: verse-4-110
  kind: verse
  verses: '4:110'
  act:
    type: zikir
    ref: istigfar
    count: 100

- id: verse-55-9
  kind: verse
  verses: '55:9'
  act:
    type: read
    ref: '55:1-13'

- id: verse-17-53
  kind: verse
  verses: '17:53'
  act:
    type: zikir
    ref: nas
    count: 3

- id: verse-49-13
  kind: verse
  verses: '49:13'
  act:
    type: read
    ref: '49:11-13'

- id: verse-2-281
  kind: verse
  verses: '2:281'
  act:
    type: zikir
    ref: rabbena-atina
    count: 7

- id: verse-4-112
  kind: verse
  verses: '4:112'
  act:
    type: zikir
    ref: rabbena-zalemna
    count: 3

- id: verse-3-92
  kind: verse
  verses: '3:92'
  act:
    type: read
    ref: '92:1-21'

- id: verse-42-43
  kind: verse
  verses: '42:43'
  act:
    type: read
    ref: '103:1-3'

- id: verse-60-8
  kind: verse
  verses: '60:8'
  act:
    type: read
    ref: '60:7-9'

- id: verse-11-90
  kind: verse
  verses: '11:90'
  act:
    type: zikir
    ref: istigfar
    count: 70

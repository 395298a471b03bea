kind: pest
text:
  en:
    name: Spider mites
    signs: In hot, dry weather leaves become finely speckled, then bronzed, with thin webbing and moving dots beneath.
    remedy: Keep plants well watered, mist the undersides and remove badly webbed leaves. Bring in predatory mites and avoid broad insecticides, which kill their enemies.
  es:
    name: Araña roja
    signs: Con calor seco las hojas se puntean y luego se broncean, con telillas finas y puntitos móviles en el envés.
    remedy: Riega bien, rocía el envés y retira las hojas con más tela. Suelta ácaros depredadores y evita los insecticidas de amplio espectro, que matan a sus enemigos.
  fr:
    name: Araignées rouges
    signs: Par temps chaud et sec, les feuilles se piquettent puis bronzent, avec de fines toiles et des points mobiles dessous.
    remedy: Arrosez bien, bassinez le revers et retirez les feuilles entoilées. Introduisez des acariens prédateurs et évitez les insecticides polyvalents, qui tuent leurs ennemis.
  de:
    name: Spinnmilben
    signs: Bei trockener Hitze werden die Blätter fein gesprenkelt, dann bronzefarben, mit zarten Gespinsten und wandernden Pünktchen darunter.
    remedy: Gut wässern, die Unterseiten besprühen und eingesponnene Blätter entfernen. Raubmilben einsetzen und auf breit wirkende Insektizide verzichten, die ihre Gegenspieler töten.
  pt:
    name: Ácaro-rajado
    signs: Com calor seco as folhas ficam pontilhadas e depois bronzeadas, com teias finas e pontinhos móveis por baixo.
    remedy: Regue bem, borrife o verso das folhas e retire as mais tomadas por teia. Solte ácaros predadores e evite inseticidas de amplo espectro, que matam seus inimigos.
  it:
    name: Ragnetto rosso
    signs: Col caldo secco le foglie si punteggiano e poi bronzano, con sottili tele e puntini mobili sotto.
    remedy: Irrigare bene, nebulizzare la pagina inferiore e togliere le foglie coperte di tela. Introdurre acari predatori ed evitare insetticidi ad ampio spettro, che ne uccidono i nemici.
  tr:
    name: Kırmızı örümcek
    signs: Sıcak, kuru havada yapraklar ince ince beneklenip tunç rengine döner; altlarında ince ağ ve kıpırdayan noktalar görülür.
    remedy: Bitkiyi susuz bırakmayın, yaprak altlarına su püskürtün, ağlı yaprakları toplayın. Avcı akar salın; düşmanlarını öldüren geniş etkili ilaçlardan kaçının.
  ar:
    name: العنكبوت الأحمر
    signs: في الحر الجاف تتنقط الأوراق ثم تصير برونزية، وتحتها نسيج رقيق ونقاط متحركة.
    remedy: انتظم في الري ورش أسفل الأوراق بالماء وأزل ما غطاه النسيج. أطلق الحلم المفترس وتجنب المبيدات الواسعة الأثر التي تقتل أعداءه.

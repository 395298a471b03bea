kind: disease
text:
  en:
    name: Fire blight
    signs: Blossom and shoots of pear, apple and quince blacken as if scorched, the tips bent like a crook.
    remedy: In dry weather cut far back into healthy wood, disinfecting the blade each time. Check first whether it must be reported, as it must in many regions.
  es:
    name: Fuego bacteriano
    signs: Flores y brotes de peral, manzano y membrillero se ennegrecen como quemados, con la punta en cayado.
    remedy: En tiempo seco corta muy por debajo del daño y desinfecta la herramienta en cada corte. Comprueba antes si debes declararlo, como ocurre en muchas regiones.
  fr:
    name: Feu bactérien
    signs: Fleurs et pousses de poirier, pommier et cognassier noircissent comme brûlées, la pointe en crosse.
    remedy: Par temps sec, coupez loin dans le bois sain en désinfectant la lame à chaque fois. Vérifiez d’abord s’il faut le déclarer, comme dans bien des régions.
  de:
    name: Feuerbrand
    signs: Blüten und Triebe von Birne, Apfel und Quitte werden schwarz wie verbrannt, die Spitzen krümmen sich hakenförmig.
    remedy: Bei Trockenheit weit ins gesunde Holz schneiden und die Klinge jedes Mal desinfizieren. Vorher klären, ob der Befall wie in vielen Gebieten zu melden ist.
  pt:
    name: Fogo bacteriano
    signs: Flores e brotos de pereira, macieira e marmeleiro enegrecem como queimados, com a ponta em cajado.
    remedy: Em tempo seco corte bem abaixo da lesão, desinfetando a lâmina a cada corte. Veja antes se é preciso notificar, como ocorre em muitas regiões.
  it:
    name: Colpo di fuoco batterico
    signs: Fiori e germogli di pero, melo e cotogno anneriscono come bruciati, con la punta a uncino.
    remedy: Con tempo asciutto taglia ben dentro il legno sano, disinfettando ogni volta la lama. Verifica prima se va segnalato, come in molte regioni.
  tr:
    name: Ateş yanıklığı
    signs: Armut, elma ve ayvanın çiçek ve sürgünleri yanmış gibi kararır, uçları baston gibi kıvrılır.
    remedy: Kuru havada sağlam odunun epey içinden kesin, makası her seferinde dezenfekte edin. Birçok yerde bildirimi zorunlu olduğundan önce bunu öğrenin.
  ar:
    name: اللفحة النارية
    signs: تسودّ أزهار الكمثرى والتفاح والسفرجل وأفرعها كالمحروقة، وتنحني أطرافها كعصا الراعي.
    remedy: اقطع في جو جاف بعيدًا داخل الخشب السليم وعقّم النصل كل مرة. تحقّق أولًا من وجوب التبليغ، فهو لازم في مناطق كثيرة.

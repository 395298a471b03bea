kind: pest
text:
  en:
    name: Stink bugs
    signs: Shield-shaped bugs that smell when handled leave corky spots and dimples on fruit and shrivelled seed in pods and ears.
    remedy: Knock them into soapy water in the cool of the morning and remove their barrel-shaped eggs. Clear weedy shelter nearby and net valuable crops.
  es:
    name: Chinches
    signs: Insectos con forma de escudo y mal olor dejan manchas acorchadas y hoyuelos en los frutos y granos arrugados en vainas y espigas.
    remedy: Hazlas caer en agua jabonosa con el fresco de la mañana y quita sus huevos en forma de barril. Limpia la maleza cercana y cubre con malla lo más valioso.
  fr:
    name: Punaises
    signs: Des insectes en bouclier, malodorants, laissent taches liégeuses et creux sur les fruits et grains ridés dans gousses et épis.
    remedy: Faites-les tomber dans de l'eau savonneuse à la fraîche et ôtez leurs œufs en tonnelet. Dégagez les herbes qui les abritent et couvrez d'un filet les cultures précieuses.
  de:
    name: Baumwanzen
    signs: Schildförmige, übel riechende Wanzen hinterlassen korkige Flecken und Dellen an Früchten und Schrumpfkörner in Hülsen und Ähren.
    remedy: In der Morgenkühle in Seifenwasser klopfen und die tönnchenförmigen Eier entfernen. Verunkrautete Verstecke räumen und wertvolle Kulturen einnetzen.
  pt:
    name: Percevejos
    signs: Insetos em forma de escudo e de mau cheiro deixam manchas duras e covinhas nos frutos e grãos chochos em vagens e espigas.
    remedy: Derrube-os em água com sabão no fresco da manhã e retire os ovos em forma de barril. Limpe o mato vizinho e cubra com tela o que for mais valioso.
  it:
    name: Cimici
    signs: Insetti a scudo e maleodoranti lasciano macchie suberose e fossette sui frutti e semi striminziti in baccelli e spighe.
    remedy: Farle cadere in acqua saponata col fresco del mattino e togliere le uova a barilotto. Eliminare le erbacce che le ospitano e coprire con rete le colture di pregio.
  tr:
    name: Kokarca ve süne
    signs: Kalkan biçimli, kötü kokulu böcekler meyvede mantarımsı leke ve çukur, bakla ve başakta buruşuk tane bırakır.
    remedy: Sabah serinliğinde sabunlu suya silkeleyin, fıçı biçimli yumurtalarını toplayın. Çevrede barındıkları otları temizleyin, değerli ürünü tülle örtün.
  ar:
    name: البق النتن والسونة
    signs: حشرات درعية الشكل كريهة الرائحة تترك بقعًا فلينية ونقرًا في الثمار وحبوبًا ضامرة في القرون والسنابل.
    remedy: أسقطها في ماء وصابون في برودة الصباح، وأزل بيضها البرميلي الشكل. نظف الحشائش التي تؤويها وغط المحاصيل الثمينة بالشبك.

kind: pest
text:
  en:
    name: Whitefly
    signs: Tiny white insects fly up when a plant is shaken, leaving flat scales under yellowing, sooty leaves.
    remedy: Strip the worst lower leaves, hang yellow sticky cards and net young plants. Under cover release Encarsia wasps early, or else wash leaf undersides with soap spray weekly.
  es:
    name: Mosca blanca
    signs: Al sacudir la planta vuelan diminutos insectos blancos, y hay escamas planas bajo hojas amarillas y tiznadas.
    remedy: Quita las hojas bajas más atacadas, cuelga trampas amarillas y cubre las plantas jóvenes con malla. En invernadero suelta pronto Encarsia, o lava el envés con jabón cada semana.
  fr:
    name: Aleurodes
    signs: De minuscules mouches blanches s'envolent quand on secoue la plante, dont les feuilles jaunies et noircies portent des larves plates au revers.
    remedy: Ôtez les feuilles basses atteintes, posez des pièges jaunes et voilez les jeunes plants. Sous abri, lâchez tôt des Encarsia, ou savonnez le revers chaque semaine.
  de:
    name: Weiße Fliege
    signs: Beim Schütteln fliegen winzige weiße Insekten auf, und unter vergilbten, rußigen Blättern sitzen flache Larven.
    remedy: Stark befallene untere Blätter entfernen, Gelbtafeln aufhängen und Jungpflanzen einnetzen. Unter Glas früh Encarsia-Schlupfwespen aussetzen oder die Blattunterseiten wöchentlich mit Seifenlösung spritzen.
  pt:
    name: Mosca-branca
    signs: Ao sacudir a planta voam insetos brancos minúsculos, e há escamas chatas sob folhas amareladas e com fumagina.
    remedy: Retire as folhas baixas mais atacadas, pendure armadilhas amarelas e cubra as mudas com tela. Em estufa solte cedo vespinhas Encarsia, ou lave o verso das folhas com sabão toda semana.
  it:
    name: Mosca bianca
    signs: Scuotendo la pianta si alzano minuscoli insetti bianchi, e sotto le foglie gialle e fuligginose restano neanidi piatte.
    remedy: Togliere le foglie basse più colpite, appendere trappole gialle e coprire le piantine con rete. In serra lanciare presto Encarsia, oppure lavare ogni settimana la pagina inferiore con sapone.
  tr:
    name: Beyaz sinek
    signs: Bitki sallanınca minik beyaz böcekler uçuşur; sararmış, isli yaprakların altında yassı larvalar bulunur.
    remedy: Çok bulaşık alt yaprakları alın, sarı yapışkan tuzak asın, fideleri tülle örtün. Serada erkenden Encarsia salın ya da yaprak altlarını her hafta sabunlu suyla yıkayın.
  ar:
    name: الذبابة البيضاء
    signs: تتطاير حشرات بيضاء دقيقة عند هز النبات، وتوجد حوريات مسطحة تحت أوراق مصفرّة يعلوها سواد.
    remedy: أزل أشد الأوراق السفلى إصابة، وعلّق مصائد صفراء لاصقة، وغط الشتلات بالشبك. في البيوت المحمية أطلق طفيل إنكارسيا مبكرًا، أو اغسل أسفل الأوراق بالصابون أسبوعيًا.

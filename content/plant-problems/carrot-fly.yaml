kind: pest
text:
  en:
    name: Carrot fly
    signs: Foliage reddens and rusty tunnels run under the skin of carrots, parsnips and celery.
    remedy: Move the crop each year and keep it under insect mesh. Sow thinly, since the scent of thinning draws the flies, and lift infested roots early.
  es:
    name: Mosca de la zanahoria
    signs: El follaje enrojece y aparecen galerías color óxido bajo la piel de zanahorias, chirivías y apios.
    remedy: Cambia de sitio cada año y cultiva bajo malla. Siembra ralo, porque el olor del aclareo las atrae, y arranca pronto las raíces atacadas.
  fr:
    name: Mouche de la carotte
    signs: Le feuillage rougit et des galeries rouille courent sous la peau des carottes, panais et céleris.
    remedy: Changez de planche chaque année et cultivez sous filet. Semez clair, l'odeur de l'éclaircissage attirant les mouches, et arrachez tôt les racines atteintes.
  de:
    name: Möhrenfliege
    signs: Das Laub rötet sich, und rostbraune Gänge durchziehen Möhren, Pastinaken und Sellerie.
    remedy: Jährlich das Beet wechseln und unter Kulturschutznetz anbauen. Dünn säen, da der Geruch beim Vereinzeln die Fliegen anlockt, und befallene Wurzeln früh ernten.
  pt:
    name: Mosca-da-cenoura
    signs: A folhagem avermelha e surgem galerias cor de ferrugem sob a casca de cenouras, pastinacas e aipos.
    remedy: Mude de canteiro todo ano e cultive sob tela. Semeie ralo, pois o cheiro do desbaste atrai as moscas, e arranque cedo as raízes atacadas.
  it:
    name: Mosca della carota
    signs: Il fogliame arrossa e gallerie color ruggine corrono sotto la buccia di carote, pastinache e sedani.
    remedy: Cambiare aiuola ogni anno e coltivare sotto rete. Seminare rado, perché l'odore del diradamento attira le mosche, e raccogliere presto le radici colpite.
  tr:
    name: Havuç sineği
    signs: Yapraklar kızarır; havuç, yaban havucu ve kerevizin kabuğu altında pas renkli galeriler uzanır.
    remedy: Her yıl yer değiştirin ve böcek tülü altında yetiştirin. Seyreltme kokusu sineği çektiğinden seyrek ekin, bulaşık kökleri erken sökün.
  ar:
    name: ذبابة الجزر
    signs: يحمرّ العرش وتمتد أنفاق بلون الصدأ تحت قشرة الجزر والجزر الأبيض والكرفس.
    remedy: غيّر المكان كل عام وازرع تحت شبك الحشرات. خفف البذار لأن رائحة الخف تجذب الذباب، واقلع الجذور المصابة مبكرًا.
